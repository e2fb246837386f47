import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../../api/combineQueries';
import { useGetEventQuery, useListSeriesQuery } from '../../../api/generated/endpoints';
import type { RootScreenProps } from '../../../navigation/types';
import { EditorLoader } from '../editing/EditorLoader';
import { EventForm } from './EventForm';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>) {
  const { t } = useTranslation('console');
  const eventId = route.params?.eventId;
  const seriesList = useListSeriesQuery();
  const event = useGetEventQuery(eventId ? { eventId } : skipToken);
  return eventId ? (
    <EditorLoader title={t('details.title')} query={combineQueries({ event, seriesList })}>
      {(data) => <EventForm {...data} />}
    </EditorLoader>
  ) : (
    <EditorLoader title={t('details.newTitle')} query={combineQueries({ seriesList })}>
      {(data) => <EventForm {...data} />}
    </EditorLoader>
  );
}
