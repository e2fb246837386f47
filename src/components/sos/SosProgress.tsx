import { useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useServices } from '../../hooks/useServices';
import type { SosRace } from '../../services/sos/expiredCrew';
import { getSosProgress, isFinal, type OutgoingSos } from '../../services/sos/outgoingSos';
import { spacing } from '../../theme';
import { formatCoordinates } from '../../utils/formatCoordinates';
import { Button, ConfirmDialog, type IconName, Notice, Stat, Text, type Tone } from '../ui';
import { composeSms, startCall } from './phoneLinks';

const progressLooks: Record<ReturnType<typeof getSosProgress>, { tone: Tone; icon: IconName }> = {
  unsent: { tone: 'danger', icon: 'cloud-offline' },
  open: { tone: 'warning', icon: 'checkmark' },
  acknowledged: { tone: 'accent', icon: 'checkmark-done' },
  cancelling: { tone: 'warning', icon: 'time' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  closed: { tone: 'neutral', icon: 'checkmark-circle' },
  refused: { tone: 'danger', icon: 'alert-circle' },
};

interface SosProgressProps {
  sos: OutgoingSos;
  race: SosRace | undefined;
  onClose: () => void;
}

export function SosProgress({ sos, race, onClose }: SosProgressProps) {
  const { t } = useTranslation('sos');
  const format = useFormatters();
  const navigation = useNavigation();
  const isSignInRequired = useCurrentUser() === null && !isFinal(sos);
  const service = useServices().sos;
  const position =
    useSyncExternalStore(service.subscribe, () => service.getState().position) ?? sos.position;
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { isChecked, foregroundProblem } = useLocationAccess();
  const progress = getSosProgress(sos);
  const coordinates = position ? formatCoordinates(position) : t('position.unknown');
  const positionLabel = position
    ? t('position.own', { time: format.clockTime(position.recordedAt) })
    : t('position.title');
  const isUnseen = progress === 'unsent' || progress === 'open' || progress === 'refused';
  const phoneNumber = race?.emergencyPhone;

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <>
      <Notice
        {...progressLooks[progress]}
        title={t(`progress.${progress}.title`)}
        message={t(`progress.${progress}.message`)}
      />
      {isSignInRequired && (
        <>
          <Text>
            {t(`signInExpired.${progress === 'unsent' ? 'unsent' : 'delivered'}.message`)}
          </Text>
          <Button label={t('signInExpired.action')} icon="log-in-outline" onPress={openSignIn} />
        </>
      )}
      {progress === 'unsent' && !isSignInRequired && isChecked && (
        <Text>{t(foregroundProblem ? 'retry.whileOpen' : 'retry.whileLocked')}</Text>
      )}
      <View style={styles.row}>
        <Stat label={positionLabel} value={coordinates} />
      </View>
      {isUnseen && race && phoneNumber ? (
        <>
          <Button
            label={t('call', { phoneNumber })}
            icon="call"
            variant={progress === 'open' ? 'secondary' : 'danger'}
            onPress={() => startCall(phoneNumber)}
          />
          <Button
            label={t('sms.action')}
            icon="chatbubble"
            variant="secondary"
            onPress={() =>
              composeSms(
                phoneNumber,
                t('sms.text', {
                  kind: t(`kind.${sos.kind}`),
                  raceNumber: race.raceNumber,
                  name: race.competitorName,
                  coordinates,
                  time: format.clockTime(position?.recordedAt ?? sos.raisedAt),
                }),
              )
            }
          />
        </>
      ) : null}
      {isUnseen && (
        <Text variant="caption" color="textSecondary">
          {phoneNumber ? t('limits') : t('noEmergencyNumber')}
        </Text>
      )}
      {isFinal(sos) || sos.isCancelled ? (
        <Button label={t('done')} variant="secondary" onPress={onClose} />
      ) : (
        <Button
          label={t('cancel.action')}
          variant="dangerOutline"
          onPress={() => setIsConfirmingCancel(true)}
        />
      )}
      <ConfirmDialog
        visible={isConfirmingCancel}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        isDestructive
        onConfirm={() => {
          setIsConfirmingCancel(false);
          void service.cancel(sos.clientId);
        }}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', paddingVertical: spacing.xs } });
