import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Stat } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { usePhoneTime } from '../../hooks/usePhoneTime';
import { useSharing } from '../../hooks/useSharing';
import { getGpsQuality } from '../../services/sharing/sharingStatus';
import { createStyles, radius, spacing } from '../../theme';

const BATTERY_POLL_INTERVAL_MS = 60_000;

function useBatteryPercent(): number | null {
  const { battery } = useAdapters();
  const [percent, setPercent] = useState<number | null>(null);
  const pollTime = usePhoneTime(BATTERY_POLL_INTERVAL_MS);

  useEffect(() => void battery.getPercent().then(setPercent), [battery, pollTime]);
  return percent;
}

export function SharingReadouts() {
  const { t } = useTranslation('race');
  const styles = useStyles();
  const format = useFormatters();
  const nowMs = usePhoneTime(1000);
  const batteryPercent = useBatteryPercent();
  const state = useSharing((current) => current);
  const { lastReading, lastUploadAtMs, queuedFixCount } = state;
  const quality = getGpsQuality(state, nowMs);
  const accuracyM = quality === 'searching' ? null : lastReading?.accuracyM;

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <Stat
          label={t('readouts.gps')}
          value={t(`readouts.quality.${quality}`)}
          unit={
            accuracyM
              ? t('readouts.accuracy', { distance: format.distance(accuracyM / 1000) })
              : undefined
          }
          style={styles.tile}
        />
        <Stat
          label={t('readouts.lastUpload')}
          value={lastUploadAtMs ? format.age(nowMs - lastUploadAtMs) : t('readouts.none')}
          style={styles.tile}
        />
      </View>
      <View style={styles.row}>
        <Stat
          label={t('readouts.queued')}
          value={format.number(queuedFixCount)}
          unit={t('readouts.queuedUnit', { count: queuedFixCount })}
          style={styles.tile}
        />
        <Stat
          label={t('readouts.battery')}
          value={batteryPercent ?? t('readouts.none')}
          unit={batteryPercent === null ? undefined : '%'}
          style={styles.tile}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexBasis: 0,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.panelRaised,
  },
}));
