import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VehicleHealth } from '../../api/generated/endpoints';
import { CompetitorCells, useTableStyles } from '../../components/results/table';
import { Icon, IconButton, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useDistanceMark } from '../../hooks/useDistanceMark';
import { MAX_INSTRUMENT_FONT_SCALE, spacing } from '../../theme';
import { formatDuration, joinDetails } from '../../utils/format';
import { getFixTime } from '../../utils/positions';
import type { Entrant } from '../map/vehicles';
import { statusAppearances } from './statuses';

const LOW_BATTERY_PERCENT = 20;

interface TrackerItemProps {
  row: Entrant & VehicleHealth;
  serverTime: number;
  isSelected: boolean;
  onPress: (vehicle: VehicleHealth) => void;
}

function Battery({ percent }: { percent: number }) {
  const { t } = useTranslation('control');
  const isLow = percent <= LOW_BATTERY_PERCENT;
  const color = isLow ? 'error' : 'textSecondary';
  const chargedIcon = percent > 70 ? 'battery-full' : 'battery-half';
  return (
    <View style={styles.line}>
      <Icon name={isLow ? 'battery-dead' : chargedIcon} size={16} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
        {t('trackers.battery', { percent })}
      </Text>
    </View>
  );
}

export function TrackerItem({ row, serverTime, isSelected, onPress }: TrackerItemProps) {
  const { t } = useTranslation(['control', 'results']);
  const navigation = useNavigation();
  const format = useFormatters();
  const formatMark = useDistanceMark();
  const tableStyles = useTableStyles();
  const { competitorId, status, position, batteryPercent, distanceKm } = row;
  const { raceNumber, name } = row.competitor;
  const { icon, color } = statusAppearances[status];

  function describeStatus(): string {
    if (row.stoppedAt) {
      const duration = formatDuration(serverTime - Date.parse(row.stoppedAt));
      return t('trackers.stoppedFor', { duration });
    }
    if (status === 'off_route') {
      const { value, unit } = format.distanceParts((row.routeOffsetM ?? 0) / 1000);
      return t('trackers.offRouteBy', { value, unit });
    }
    if (status === 'no_signal' && !position) return t('trackers.neverReported');
    return t(`trackers.status.${status}`);
  }

  const detail = joinDetails(describeStatus(), distanceKm === null ? null : formatMark(distanceKm));
  const age = position && format.age(Math.max(0, serverTime - getFixTime(position)));
  const label = [
    t('results:competitorLabel', { raceNumber, name }),
    detail,
    age,
    batteryPercent !== null && t('trackers.batteryLabel', { percent: batteryPercent }),
  ];

  return (
    <View style={[tableStyles.row, styles.row, isSelected && tableStyles.ownRow]}>
      <Touchable
        accessibilityLabel={label.filter(Boolean).join(', ')}
        onPress={() => onPress(row)}
        style={tableStyles.cells}
      >
        <CompetitorCells raceNumber={raceNumber} colour={row.category?.colour} name={name}>
          <View style={styles.line}>
            <Icon name={icon} size={13} color={color} />
            <Text variant="captionStrong" color={color} numberOfLines={2} style={styles.detail}>
              {detail}
            </Text>
          </View>
        </CompetitorCells>
        <View style={styles.report}>
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
            {age}
          </Text>
          {batteryPercent !== null && <Battery percent={batteryPercent} />}
        </View>
      </Touchable>
      <IconButton
        icon={row.hasTrackerKey ? 'key' : 'key-outline'}
        color={row.hasTrackerKey ? 'accent' : 'textSecondary'}
        label={t('trackers.openSetup', { name })}
        onPress={() => navigation.navigate('TrackerSetup', { competitorId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detail: { flexShrink: 1 },
  report: { alignItems: 'flex-end' },
});
