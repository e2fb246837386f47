import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useExpiredCrew } from '../../hooks/useExpiredCrew';
import { useMyRaces } from '../../hooks/useMyRaces';
import { useOwnSos } from '../../hooks/useOwnSos';
import { usePositionWatcher } from '../../hooks/usePositionWatcher';
import { useServices } from '../../hooks/useServices';
import { getSosProgress, isFinal, type OutgoingSos } from '../../services/sos/outgoingSos';
import { Button, HoldButton, Sheet } from '../ui';
import { buttonHeights } from '../ui/Button';
import { SosKindChoice } from './SosKindChoice';
import { SosProgress } from './SosProgress';

/** Hold it to raise an SOS. While one is in progress it shows the status and opens the details. */
export function SosButton({ eventId, style }: { eventId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('sos');
  const { sos } = useServices();
  const expiredCrew = useExpiredCrew(eventId);
  const userId = useCurrentUser()?.id ?? expiredCrew?.userId;
  const race =
    useMyRaces().currentData?.find((candidate) => candidate.eventId === eventId) ??
    expiredCrew?.race;
  const ownSos = useOwnSos();
  const [sheet, setSheet] = useState<'choice' | 'progress' | null>(null);
  const isInProgress = ownSos !== undefined && !isFinal(ownSos);
  // Without permission the SOS goes out with no position, and the sheet says so.
  usePositionWatcher(sos.updatePosition, isInProgress || sheet === 'choice');
  if (!userId) return null;

  const raiseSos = (kind: OutgoingSos['kind']) => {
    const notification = { title: t('notification.title'), body: t('notification.body') };
    void sos.raise({ userId, eventId, kind, notification });
    setSheet('progress');
  };

  const closeSheet = () => {
    if (ownSos && isFinal(ownSos)) void sos.dismiss(ownSos.clientId);
    setSheet(null);
  };

  // A refusal stays on the button until it has been read: the crew must not wait for help in vain.
  const isStatusShown =
    ownSos && (ownSos.status === 'refused' || (isInProgress && !ownSos.isCancelled));
  const shownSos = sheet === 'progress' ? ownSos : undefined;

  return (
    <>
      {isStatusShown ? (
        <Button
          label={t('statusLabel', { status: t(`progress.${getSosProgress(ownSos)}.title`) })}
          variant="danger"
          onPress={() => setSheet('progress')}
          style={[{ minHeight: buttonHeights.large }, style]}
        />
      ) : (
        <HoldButton
          label={t('hold')}
          confirmLabel={t('raise')}
          onConfirm={() => setSheet('choice')}
          style={style}
        />
      )}
      <Sheet
        visible={sheet !== null}
        title={shownSos ? t(`kind.${shownSos.kind}`) : t('choice.title')}
        onClose={closeSheet}
      >
        {shownSos ? (
          <SosProgress sos={shownSos} race={race} onClose={closeSheet} />
        ) : (
          <SosKindChoice onChoose={raiseSos} />
        )}
      </Sheet>
    </>
  );
}
