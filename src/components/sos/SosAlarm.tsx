import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';

import { type SosAlertRead, useListActiveSosAlertsQuery } from '../../api/generated/endpoints';
import { createStyles, MAX_INSTRUMENT_FONT_SCALE, radius, spacing } from '../../theme';
import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { IndicatorBoundary } from '../sharing/IndicatorBoundary';
import { Icon, Text, Touchable } from '../ui';
import { sosIcons } from './sosIcons';
import { useSosSummary } from './useSosSummary';

/** The socket announces an alert at once; polling covers a socket that cannot connect. */
const POLL_INTERVAL_MS = 20_000;
const VIBRATION_PATTERN_MS = [0, 600, 300, 600, 3000];

const lineProps = {
  color: 'onDanger',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_INSTRUMENT_FONT_SCALE,
} as const;

interface SosAlarmProps {
  /** For a second copy of the bar, which must not start or stop the vibration. */
  isSilent?: boolean;
  onOpen?: () => void;
}

interface AlarmBarProps extends SosAlarmProps {
  alert: SosAlertRead;
  title: string;
  details: string;
}

function AlarmBar({ alert, title, details, isSilent, onOpen }: AlarmBarProps) {
  const { t } = useTranslation('sos');
  const styles = useStyles();
  const navigation = useNavigation();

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
        <Text variant="bodyBold" {...lineProps}>
          {title}
        </Text>
        <Text variant="caption" {...lineProps}>
          {details}
        </Text>
      </View>
      <Icon name="chevron-forward" color="onDanger" />
    </Touchable>
  );
}

function SummarizedAlarmBar({
  otherCount,
  ...props
}: SosAlarmProps & { alert: SosAlertRead; otherCount: number }) {
  const { t } = useTranslation('sos');
  const { title, details } = useSosSummary(props.alert);
  const allDetails = otherCount > 0 ? t('alarm.others', { count: otherCount, details }) : details;

  return <AlarmBar {...props} title={title} details={allDetails} />;
}

function MostUrgentAlarm(props: SosAlarmProps) {
  const { t } = useTranslation('sos');
  const { currentData } = useListActiveSosAlertsQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
  });
  const openAlerts = (currentData ?? []).filter(({ status }) => status === 'open').reverse();
  const alert = openAlerts.find(({ kind }) => kind !== 'mechanical') ?? openAlerts[0];
  if (!alert) return null;

  // An alert whose summary cannot be rendered must still ring.
  return (
    <ErrorBoundary
      key={alert.id}
      renderFallback={() => (
        <AlarmBar
          {...props}
          alert={alert}
          title={t('alert.title')}
          details={t('renderError.alert')}
        />
      )}
    >
      <SummarizedAlarmBar {...props} alert={alert} otherCount={openAlerts.length - 1} />
    </ErrorBoundary>
  );
}

/** Rings on an organizer's phone until every SOS is acknowledged: medical first, then the oldest. */
export function SosAlarm(props: SosAlarmProps) {
  const { t } = useTranslation('sos');

  return (
    <IndicatorBoundary fallbackLabel={t('renderError.alarm')} tone="live">
      <MostUrgentAlarm {...props} />
    </IndicatorBoundary>
  );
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
