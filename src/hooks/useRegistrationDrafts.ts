import { useAppSelector } from '../store/hooks';
import type { RegistrationDraft } from '../store/registrationDraftsSlice';
import { useCurrentUser } from './useCurrentUser';

/** The signed-in user's drafts, most recently edited first. */
export function useRegistrationDrafts(): RegistrationDraft[] {
  const user = useCurrentUser();
  const { ownerId, drafts } = useAppSelector((state) => state.registrationDrafts);
  return ownerId === user?.id ? drafts : [];
}
