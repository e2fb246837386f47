import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';

import { type SosAlertRead, useListActiveSosAlertsQuery } from '../../api/generated/endpoints';
import { createStyles, radius, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { sosIcons } from './sosIcons';
import { useSosSummary } from './useSosSummary';

/** The socket announces an alert at once; polling covers a socket that cannot connect. */
const POLL_INTERVAL_MS = 20_000;
const VIBRATION_PATTERN_MS = [0, 600, 300, 600, 3000];

interface SosAlarmProps {
  /** For a second copy of the bar, which must not start or stop the vibration. */
  isSilent?: boolean;
  onOpen?: () => void;
}

interface AlarmBarProps extends SosAlarmProps {
  alert: SosAlertRead;
  otherCount: number;
}

function AlarmBar({ alert, otherCount, isSilent, onOpen }: AlarmBarProps) {
  const { t } = useTranslation('sos');
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, details } = useSosSummary(alert);

  useEffect(() => {
    if (isSilent) return;
    AccessibilityInfo.announceForAccessibility(title);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, [title, isSilent]);

  return (
    <Touchable
      accessibilityLabel={t('alarm.label', { title })}
      onPress={() => {
        onOpen?.();
        navigation.navigate('SosAlert', { alertId: alert.id });
      }}
      style={styles.bar}
    >
      <Icon name={sosIcons[alert.kind]} size={26} color="onDanger" />
      <View style={styles.text}>
        <Text variant="bodyBold" color="onDanger" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onDanger" numberOfLines={1}>
          {otherCount > 0 ? t('alarm.others', { count: otherCount, details }) : details}
        </Text>
      </View>
      <Icon name="chevron-forward" color="onDanger" />
    </Touchable>
  );
}

/** Rings on an organizer's phone until every SOS is acknowledged: medical first, then the oldest. */
export function SosAlarm(props: SosAlarmProps) {
  const { currentData } = useListActiveSosAlertsQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
  });
  const openAlerts = (currentData ?? []).filter(({ status }) => status === 'open').reverse();
  const alert = openAlerts.find(({ kind }) => kind !== 'mechanical') ?? openAlerts[0];

  return alert ? <AlarmBar {...props} alert={alert} otherCount={openAlerts.length - 1} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.danger,
  },
  text: { flex: 1 },
}));
