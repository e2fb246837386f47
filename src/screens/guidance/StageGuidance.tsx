import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { QueryView } from '../../components/feedback/QueryView';
import { LocationAccessGate } from '../../components/location/LocationAccessGate';
import { EmptyState } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflinePacks } from '../../hooks/useOfflinePacks';
import { GuidancePanel } from './GuidancePanel';
import { PackBar } from './PackBar';
import { PanelControls } from './PanelControls';
import { PanelSkeleton } from './PanelSkeleton';
import { useGuidance } from './useGuidance';
import type { NavigableStage } from './useNavigableStages';
import { useStageRoute } from './useStageRoute';

function UnreleasedRoute({ releaseAt }: { releaseAt?: string | null }) {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const message = releaseAt
    ? t('unreleased.messageWithTime', { dateTime: format.dateTime(releaseAt) })
    : t('unreleased.message');
  return <EmptyState icon="lock-closed-outline" title={t('unreleased.title')} message={message} />;
}

function CrewsOnlyRoute() {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const signIn = { label: t('crewsOnly.signIn'), onPress: () => navigation.navigate('SignIn') };

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('crewsOnly.title')}
      message={t('errors.route_for_crews')}
      action={useCurrentUser() ? undefined : signIn}
    />
  );
}

/** Mount one per stage: it keeps the stage's route and progress. */
export function StageGuidance({ stage }: { stage: NavigableStage }) {
  const { packs } = useOfflinePacks();
  const { query, mapPack } = useStageRoute(stage, packs[stage.stageId]);
  const isUnreleased = getErrorCode(query.error) === 'route_not_released';
  const isForCrews = getErrorCode(query.error) === 'route_for_crews';
  const guidance = useGuidance(isUnreleased ? undefined : query.currentData);

  return (
    <>
      {isUnreleased && <UnreleasedRoute releaseAt={stage.summary?.releaseAt} />}
      {isForCrews && <CrewsOnlyRoute />}
      {!isUnreleased && !isForCrews && (
        <>
          <PackBar stage={stage} />
          <QueryView query={query} skeleton={<PanelSkeleton />}>
            {() => (
              <LocationAccessGate>
                {guidance ? (
                  <GuidancePanel guidance={guidance} mapPack={mapPack} />
                ) : (
                  <PanelSkeleton />
                )}
              </LocationAccessGate>
            )}
          </QueryView>
        </>
      )}
      <PanelControls eventId={stage.eventId} guidance={guidance} />
    </>
  );
}
