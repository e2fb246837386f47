import type { ComponentType } from 'react';

import { LiveMapTab } from '../map/LiveMapTab';
import { ResultsTab } from '../results/ResultsTab';
import { CompetitorsTab } from './CompetitorsTab';
import type { HubTabKey, HubTabProps } from './types';

export const hubTabs: { key: HubTabKey; Component: ComponentType<HubTabProps> }[] = [
  // In display order: map, live, results, news, gallery, competitors, info.
  { key: 'map', Component: LiveMapTab },
  { key: 'results', Component: ResultsTab },
  { key: 'competitors', Component: CompetitorsTab },
];
