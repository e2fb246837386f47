import type { User } from '../services/session/credentials';
import { useAppSelector } from '../store/hooks';

export function useCurrentUser(): User | null {
  return useAppSelector((state) => state.session.user);
}
