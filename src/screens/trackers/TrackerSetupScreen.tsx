import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetCompetitorQuery,
  useGetTrackerQuery,
  useIssueTrackerKeyMutation,
  useRevokeTrackerKeyMutation,
  useUpdateTrackerMutation,
  type TrackerRead,
  type TrackerSettings,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { showErrorToast } from '../../components/feedback/toast';
import { Header, Screen, ScrollContent } from '../../components/layout';
import {
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Notice,
  SkeletonList,
} from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import type { RootScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/format';
import { IssuedKeyCard } from './IssuedKeyCard';
import { TrackerSettingsGroup } from './TrackerSettingsGroup';

const DEFAULT_SETTINGS: Required<TrackerSettings> = { speedUnit: 'knots', reportingIntervalS: 30 };
/** Shows the device's first message while the crew is still at the organizer's desk. */
const POLLING_INTERVAL_MS = 10_000;

export function TrackerSetupScreen({ route }: RootScreenProps<'TrackerSetup'>) {
  const { t } = useTranslation('control');
  const { competitorId } = route.params;
  const competitor = useGetCompetitorQuery({ competitorId }).currentData;
  const query = useGetTrackerQuery(
    { competitorId },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  const label = competitor ? joinDetails(`#${competitor.raceNumber}`, competitor.name) : '';

  return (
    <Screen header={<Header title={t('setup.title')} subtitle={label} />}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ tracker }) => (
          <TrackerSetup competitorId={competitorId} competitorLabel={label} tracker={tracker} />
        )}
      </QueryView>
    </Screen>
  );
}

function ActiveKeyGroup({ tracker: { issuedAt, lastContactAt } }: { tracker: TrackerRead }) {
  const { t } = useTranslation('control');
  const format = useFormatters();
  const serverTime = useServerTime(5000);
  const contact = lastContactAt
    ? t('setup.lastContact', {
        age: format.age(Math.max(0, serverTime - Date.parse(lastContactAt))),
      })
    : t('setup.noContact');

  return (
    <ListGroup>
      <ListRow
        icon="key"
        title={t('setup.active')}
        subtitle={`${t('setup.issuedAt', { time: format.dateTime(issuedAt) })}\n${contact}`}
      />
    </ListGroup>
  );
}

interface TrackerSetupProps {
  competitorId: string;
  competitorLabel: string;
  tracker: TrackerRead | null;
}

function TrackerSetup({ competitorId, competitorLabel, tracker }: TrackerSetupProps) {
  const { t } = useTranslation('control');
  const [issueTrackerKey, issuing] = useIssueTrackerKeyMutation();
  const [revokeTrackerKey, revoking] = useRevokeTrackerKeyMutation();
  const [updateTracker, updating] = useUpdateTrackerMutation();
  const [draftSettings, setDraftSettings] = useState(DEFAULT_SETTINGS);
  const [pendingAction, setPendingAction] = useState<'replace' | 'revoke'>();
  const { speedUnit, reportingIntervalS } = tracker ?? draftSettings;
  const settings = { speedUnit, reportingIntervalS };

  function finishAction({ error }: { error?: unknown }) {
    setPendingAction(undefined);
    if (error) showErrorToast(error);
  }

  const issueKey = () => void issueTrackerKey({ competitorId, settings }).then(finishAction);

  async function revokeKey() {
    const result = await revokeTrackerKey({ competitorId });
    if (!result.error) issuing.reset();
    finishAction(result);
  }

  async function changeSettings(changes: TrackerSettings) {
    if (!tracker) return setDraftSettings({ ...draftSettings, ...changes });
    const trackerUpdate = { ...changes, version: tracker.version };
    finishAction(await updateTracker({ competitorId, trackerUpdate }));
  }

  return (
    <ScrollContent>
      {issuing.data && (
        <IssuedKeyCard
          issuedKey={issuing.data}
          settings={settings}
          competitorLabel={competitorLabel}
        />
      )}
      {tracker ? (
        <ActiveKeyGroup tracker={tracker} />
      ) : (
        <Notice
          tone="info"
          icon="hardware-chip-outline"
          title={t('setup.intro.title')}
          message={t('setup.intro.message')}
        />
      )}
      <TrackerSettingsGroup
        settings={settings}
        isDisabled={updating.isLoading}
        onChange={(changes) => void changeSettings(changes)}
      />
      {tracker || issuing.data ? (
        (['replace', 'revoke'] as const).map((action) => (
          <Button
            key={action}
            variant={action === 'revoke' ? 'dangerOutline' : 'secondary'}
            label={t(`setup.${action}.action`)}
            onPress={() => setPendingAction(action)}
          />
        ))
      ) : (
        <Button
          icon="key"
          label={t('setup.issue')}
          isLoading={issuing.isLoading}
          onPress={issueKey}
        />
      )}
      {pendingAction && (
        <ConfirmDialog
          visible
          isDestructive
          title={t(`setup.${pendingAction}.title`)}
          message={t(`setup.${pendingAction}.message`)}
          confirmLabel={t(`setup.${pendingAction}.confirm`)}
          isLoading={issuing.isLoading || revoking.isLoading}
          onConfirm={pendingAction === 'revoke' ? () => void revokeKey() : issueKey}
          onCancel={() => setPendingAction(undefined)}
        />
      )}
    </ScrollContent>
  );
}
