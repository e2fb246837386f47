import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEventQuery } from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';

import { RulebookDocument, RulebookSkeleton } from './RulebookDocument';

export function RulebookScreen({ route }: RootScreenProps<'Rulebook'>) {
  const { t } = useTranslation('content');
  const { eventId } = route.params;
  const query = useGetEventQuery({ eventId });
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <Screen header={<Header title={t('rulebook.title')} subtitle={query.currentData?.name} />}>
      <QueryView query={query} skeleton={<RulebookSkeleton progress={0} />}>
        {({ rulebookMediaId, rulebookUrl, version }) =>
          rulebookUrl ? (
            <RulebookDocument
              key={`${rulebookUrl} ${attemptCount}`}
              eventId={eventId}
              // A rulebook hosted elsewhere is downloaded again after each edit of the event.
              mediaId={rulebookMediaId ?? `${eventId}-${version}`}
              url={rulebookUrl}
              onRetry={() => setAttemptCount(attemptCount + 1)}
            />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={t('rulebook.empty.title')}
              message={t('rulebook.empty.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
