import { useAppSelector } from '../store/hooks';
import type { Settings } from '../store/settingsSlice';

export function useSettings(): Settings {
  return useAppSelector((state) => state.settings);
}
