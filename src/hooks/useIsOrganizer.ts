import { useCurrentUser } from './useCurrentUser';

export function useIsOrganizer(): boolean {
  return useCurrentUser()?.role === 'organizer';
}
