import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useExpiredCrew } from '../../hooks/useExpiredCrew';
import { useFormatters } from '../../hooks/useFormatters';
import { useOngoingSos } from '../../hooks/useOwnSos';
import { useServices } from '../../hooks/useServices';
import { useSharing } from '../../hooks/useSharing';
import { MAX_QUEUED_FIX_COUNT } from '../../services/sharing/fixQueue';

/** Tells the crew of everything that has cost, or could cost, them a fix. */
export function SharingNotices() {
  const { t } = useTranslation(['race', 'sos']);
  const format = useFormatters();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const user = useCurrentUser();
  const ongoingSos = useOngoingSos();
  const expiredCrew = useExpiredCrew();
  const sosStep = ongoingSos?.status === 'unsent' ? 'unsent' : 'delivered';
  const state = useSharing((current) => current);
  const { active, stopReason, droppedFixCount, queuedFixCount } = state;

  const getText = (
    name:
      | 'eventEnded'
      | 'notCompetitor'
      | 'signInExpired'
      | 'clockAhead'
      | 'storageFailing'
      | 'locationFailing',
  ) => ({ title: t(`notices.${name}.title`), message: t(`notices.${name}.message`) });

  const signInAction = {
    label: t('notices.signInExpired.action'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const getDismissal = (notice: Parameters<typeof sharing.dismissNotice>[0]) => ({
    label: t('notices.dismiss'),
    onPress: () => sharing.dismissNotice(notice),
  });

  return (
    <>
      {ongoingSos && !user && (
        <Notice
          tone="danger"
          title={t(`sos:signInExpired.${sosStep}.title`)}
          message={t(`sos:signInExpired.${sosStep}.message`)}
          action={signInAction}
        />
      )}
      {active && !user && !ongoingSos && (
        <Notice {...getText('signInExpired')} action={signInAction} />
      )}
      {expiredCrew && !user && !ongoingSos && !active && (
        <Notice
          title={t('sos:signInExpired.none.title')}
          message={t('sos:signInExpired.none.message')}
          action={signInAction}
        />
      )}
      {active && state.isLocationFailing && (
        <Notice
          {...getText('locationFailing')}
          tone="danger"
          action={{ label: t('notices.locationFailing.action'), onPress: sharing.resume }}
        />
      )}
      {active && state.isStorageFailing && <Notice {...getText('storageFailing')} tone="danger" />}
      {active && state.isClockAhead && <Notice {...getText('clockAhead')} tone="danger" />}
      {stopReason && (
        <Notice {...getText(stopReason)} tone="info" action={getDismissal('stopReason')} />
      )}
      {!active && user && queuedFixCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={t('notices.waiting.title', { count: queuedFixCount })}
          message={t('notices.waiting.message')}
        />
      )}
      {droppedFixCount > 0 && (
        <Notice
          title={t('notices.dropped.title', { count: droppedFixCount })}
          message={t('notices.dropped.message', { limit: format.number(MAX_QUEUED_FIX_COUNT) })}
          action={getDismissal('droppedFixes')}
        />
      )}
    </>
  );
}
