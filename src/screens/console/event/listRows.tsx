import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetConsoleSummaryQuery,
  useListCategoriesQuery,
} from '../../../api/generated/endpoints';
import { ListRow } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/format';
import type { ConsoleEntryProps } from './types';

export function StagesRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const format = useFormatters();
  const summary = useGetConsoleSummaryQuery({ eventId: event.id }).currentData;
  const missingRouteCount = summary?.missingRouteCount ?? 0;
  return (
    <ListRow
      icon="git-branch-outline"
      title={t('stages.title')}
      subtitle={joinDetails(
        t('stages.count', { count: event.stageCount }),
        event.totalLengthKm > 0 && format.distance(event.totalLengthKm),
        missingRouteCount > 0 && t('stages.missingRouteCount', { count: missingRouteCount }),
      )}
      onPress={() => navigation.navigate('ConsoleStages', { eventId: event.id })}
    />
  );
}

export function CompetitorsRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="people-outline"
      title={t('competitors.title')}
      subtitle={t('competitors.listedCount', { count: event.competitorCount })}
      onPress={() => navigation.navigate('ConsoleCompetitors', { eventId: event.id })}
    />
  );
}

export function CategoriesRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const categories = useListCategoriesQuery({ eventId: event.id }).currentData;
  return (
    <ListRow
      icon="pricetags-outline"
      title={t('categories.title')}
      subtitle={categories && (categories.map(({ name }) => name).join(', ') || t('noneYet'))}
      onPress={() => navigation.navigate('ConsoleCategories', { eventId: event.id })}
    />
  );
}

export function LogisticsRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const summary = useGetConsoleSummaryQuery({ eventId: event.id }).currentData;
  return (
    <ListRow
      icon="cube-outline"
      title={t('logistics.title')}
      subtitle={summary && t('logistics.count', { count: summary.logisticsOptionCount })}
      onPress={() => navigation.navigate('ConsoleLogistics', { eventId: event.id })}
    />
  );
}

export function ScheduleRow({ event }: ConsoleEntryProps) {
  const { t } = useTranslation('console');
  const navigation = useNavigation();
  const summary = useGetConsoleSummaryQuery({ eventId: event.id }).currentData;
  return (
    <ListRow
      icon="calendar-outline"
      title={t('schedule.title')}
      subtitle={summary && t('schedule.count', { count: summary.scheduleItemCount })}
      onPress={() => navigation.navigate('ConsoleSchedule', { eventId: event.id })}
    />
  );
}
