import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { Picture } from '../../components/media/Picture';
import { Card, IconTile, Text, type IconName } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

const FACT_ICONS = {
  dates: 'calendar-outline',
  location: 'location-outline',
  stages: 'flag-outline',
  distance: 'map-outline',
  competitors: 'people-outline',
  entryFee: 'ticket-outline',
} satisfies Record<string, IconName>;

type FactName = keyof typeof FACT_ICONS;

/** A fact that the organizers have not filled in has an empty value. */
function useFactValues(event: EventRead): Record<FactName, string> {
  const format = useFormatters();
  const { stageCount, totalLengthKm, competitorCount, entryFee } = event;
  const fee = format.price(entryFee, event.currency);
  return {
    dates: format.dateRange(event.startDate, event.endDate, { hasYear: true }),
    location: event.location,
    stages: stageCount > 0 ? format.number(stageCount) : '',
    distance: totalLengthKm > 0 ? format.distance(totalLengthKm) : '',
    competitors: competitorCount > 0 ? format.number(competitorCount) : '',
    entryFee: event.registrationOpen || entryFee > 0 ? fee : '',
  };
}

export function EventFacts({ event }: { event: EventRead }) {
  const { t } = useTranslation('content');
  const values = useFactValues(event);
  const factNames = (Object.keys(FACT_ICONS) as FactName[]).filter((name) => values[name]);
  const isNarrow = useIsNarrow();
  const { series } = event;
  return (
    <Card isPadded={false}>
      {event.coverUrl && <Picture url={event.coverUrl} style={styles.cover} />}
      <View style={styles.body}>
        <View style={styles.heading}>
          {series && (
            <Text variant="overline" color="accent">
              {joinDetails(
                series.name,
                series.round !== null && t('info.round', { number: series.round }),
              )}
            </Text>
          )}
          <Text variant="title">{event.name}</Text>
        </View>
        <View style={styles.facts}>
          {factNames.map((name) => (
            <View key={name} accessible style={[styles.fact, isNarrow && styles.wideFact]}>
              <IconTile icon={FACT_ICONS[name]} />
              <View style={styles.factTexts}>
                <Text variant="caption" color="textSecondary">
                  {t(`info.facts.${name}`)}
                </Text>
                <Text variant="bodyStrong">{values[name]}</Text>
              </View>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  body: { gap: spacing.lg, padding: spacing.lg },
  heading: { gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: spacing.sm },
  fact: {
    flexGrow: 1,
    flexBasis: 145,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  wideFact: { flexBasis: '100%' },
  factTexts: { flex: 1 },
});
