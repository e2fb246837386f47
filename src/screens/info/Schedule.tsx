import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleItemRead } from '../../api/generated/endpoints';
import { Card, Divider, SectionLabel, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { dropSeconds, getTimeZoneCity } from '../../utils/format';

/** `items` are in time order. Their days and times are local to `timeZone`. */
export function Schedule({ items, timeZone }: { items: ScheduleItemRead[]; timeZone: string }) {
  const { t } = useTranslation('content');
  const format = useFormatters();
  const days = [...new Set(items.map(({ day }) => day))];
  const city = getTimeZoneCity(timeZone);
  return (
    <Card isPadded={false}>
      <SectionLabel
        style={styles.title}
        trailing={
          <Text variant="caption" color="textSecondary">
            {t('info.timeZone', { city })}
          </Text>
        }
      >
        {t('info.schedule')}
      </SectionLabel>
      {days.map((day) => (
        <Fragment key={day}>
          <Divider />
          <View style={styles.day}>
            <Text variant="subheading" accessibilityRole="header">
              {format.date(day, 'weekday')}
            </Text>
            {items
              .filter((item) => item.day === day)
              .map((item) => (
                <ScheduleRow key={item.id} item={item} />
              ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function ScheduleRow({ item }: { item: ScheduleItemRead }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyBold" color="accent">
        {dropSeconds(item.startTime)}
      </Text>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{item.title}</Text>
        {item.location ? (
          <Text variant="caption" color="textSecondary">
            {item.location}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  day: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1 },
});
