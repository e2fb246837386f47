import type { ComponentType } from 'react';

import { ActiveSosCards } from '../../../components/sos/ActiveSosCards';
import { SosLogRow } from '../../sos/SosLogRow';
import { PointsConsoleRow, TimingConsoleRow } from '../../timing/consoleRows';
import { TrackersRow, TrackerSummaryCard } from '../../trackers/consoleEntries';
import { MissedWaypointsRow } from '../../waypoints/MissedWaypointsRow';
import { NewsRow, PhotosRow, StreamsRow } from '../content/contentRows';
import { PressRequestsRow, RegistrationsRow } from '../queues/queueRows';
import { ChecklistCard } from './ChecklistCard';
import { CategoriesRow, CompetitorsRow, LogisticsRow, ScheduleRow, StagesRow } from './listRows';
import { DetailsRow, EntrySettingsRow, InfoRow } from './setupRows';
import type { ConsoleEntryProps } from './types';

type ConsoleEntry = ComponentType<ConsoleEntryProps>;

/** Shown above the groups. A card renders null while it has nothing to say. */
export const consoleCards: ConsoleEntry[] = [ActiveSosCards, TrackerSummaryCard, ChecklistCard];

/** Each entry renders one `ListRow`. */
export const consoleRows: Record<'raceDay' | 'event' | 'setup', ConsoleEntry[]> = {
  raceDay: [TimingConsoleRow, TrackersRow, StreamsRow, MissedWaypointsRow, SosLogRow],
  event: [RegistrationsRow, PressRequestsRow, StagesRow, CompetitorsRow, NewsRow, PhotosRow],
  setup: [
    DetailsRow,
    CategoriesRow,
    EntrySettingsRow,
    LogisticsRow,
    ScheduleRow,
    InfoRow,
    PointsConsoleRow,
  ],
};
