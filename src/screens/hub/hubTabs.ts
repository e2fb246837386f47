import type { ComponentType } from 'react';

import { GalleryTab } from '../gallery/GalleryTab';
import { InfoTab } from '../info/InfoTab';
import { LiveTab } from '../live/LiveTab';
import { LiveMapTab } from '../map/LiveMapTab';
import { NewsTab } from '../news/NewsTab';
import { ResultsTab } from '../results/ResultsTab';
import { CompetitorsTab } from './CompetitorsTab';
import type { HubTabKey, HubTabProps } from './types';

export const hubTabs: { key: HubTabKey; Component: ComponentType<HubTabProps> }[] = [
  { key: 'map', Component: LiveMapTab },
  { key: 'live', Component: LiveTab },
  { key: 'results', Component: ResultsTab },
  { key: 'news', Component: NewsTab },
  { key: 'gallery', Component: GalleryTab },
  { key: 'competitors', Component: CompetitorsTab },
  { key: 'info', Component: InfoTab },
];
