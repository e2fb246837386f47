import { getServices, type Services } from '../services/getServices';
import { useAdapters } from './useAdapters';

export function useServices(): Services {
  return getServices(useAdapters());
}
