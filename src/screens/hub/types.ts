import type { EventRead } from '../../api/generated/endpoints';

export type HubTabKey = 'map' | 'live' | 'results' | 'news' | 'gallery' | 'competitors' | 'info';

export interface HubTabProps {
  event: EventRead;
  /** False while another tab is shown. A visited tab stays mounted to keep its state. */
  isActive: boolean;
  /** The competitor that the link to the hub asked to show. */
  competitorId?: string;
}
