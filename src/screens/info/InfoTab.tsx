import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetEventQuery,
  useListScheduleItemsQuery,
  useListStagesQuery,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { ScrollContent } from '../../components/layout';
import { RichText } from '../../components/richText/RichText';
import { Card, ListGroup, ListRow, SectionLabel, SkeletonList } from '../../components/ui';
import { spacing } from '../../theme';

import type { HubTabProps } from '../hub/types';
import { EventFacts } from './EventFacts';
import { Schedule } from './Schedule';
import { StageList } from './StageList';

export function InfoTab({ event }: Pick<HubTabProps, 'event'>) {
  const { t } = useTranslation('content');
  const navigation = useNavigation();
  const eventId = event.id;
  const eventQuery = useGetEventQuery({ eventId });
  const scheduleQuery = useListScheduleItemsQuery({ eventId });
  const stagesQuery = useListStagesQuery({ eventId });
  const query = combineQueries({
    event: eventQuery,
    scheduleItems: scheduleQuery,
    stages: stagesQuery,
  });

  return (
    <ScrollContent onRefresh={query.refetch}>
      <EventFacts event={event} />
      {event.rulebookUrl && (
        <ListGroup>
          <ListRow
            icon="document-text-outline"
            title={t('rulebook.title')}
            subtitle={t('rulebook.description')}
            onPress={() => navigation.navigate('Rulebook', { eventId })}
          />
        </ListGroup>
      )}
      {event.infoHtml ? (
        <Card style={styles.about}>
          <SectionLabel>{t('info.about')}</SectionLabel>
          <RichText html={event.infoHtml} />
        </Card>
      ) : null}
      <QueryView query={query} skeleton={<SkeletonList rowCount={4} />}>
        {({ scheduleItems, stages }) => (
          <>
            {stages.length > 0 && <StageList stages={stages} event={event} />}
            {scheduleItems.length > 0 && (
              <Schedule items={scheduleItems} timeZone={event.timeZone} />
            )}
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ about: { gap: spacing.sm } });
