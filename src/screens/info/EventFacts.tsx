import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { Picture } from '../../components/media/Picture';
import { Card, Divider, IconTile, Stat, Text, type IconName } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

const FACT_ICONS = {
  dates: 'calendar-outline',
  entryFee: 'ticket-outline',
  location: 'location-outline',
} satisfies Record<string, IconName>;

type FactName = keyof typeof FACT_ICONS;

/** A fact that the organizers have not filled in has an empty value. */
function useFactValues(event: EventRead): Record<FactName, string> {
  const format = useFormatters();
  const { entryFee } = event;
  const fee = format.price(entryFee, event.currency);
  return {
    dates: format.dateRange(event.startDate, event.endDate, { hasYear: true }),
    location: event.location,
    entryFee: event.registrationOpen || entryFee > 0 ? fee : '',
  };
}

function EventTotals({ event }: { event: EventRead }) {
  const { t } = useTranslation('content');
  const format = useFormatters();
  const { stageCount, totalLengthKm, competitorCount } = event;
  if (stageCount === 0 && competitorCount === 0) return null;
  return (
    <>
      <Divider />
      <View style={styles.totals}>
        {stageCount > 0 && (
          <Stat label={t('info.facts.stages')} value={format.number(stageCount)} />
        )}
        {totalLengthKm > 0 && (
          <Stat label={t('info.facts.distance')} {...format.distanceParts(totalLengthKm)} />
        )}
        {competitorCount > 0 && (
          <Stat label={t('info.facts.competitors')} value={format.number(competitorCount)} />
        )}
      </View>
    </>
  );
}

export function EventFacts({ event }: { event: EventRead }) {
  const { t } = useTranslation('content');
  const values = useFactValues(event);
  const factNames = (Object.keys(FACT_ICONS) as FactName[]).filter((name) => values[name]);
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
            <View
              key={name}
              accessible
              style={[styles.fact, name === 'location' && styles.wideFact]}
            >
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
      <EventTotals event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  body: { gap: spacing.lg, padding: spacing.lg },
  heading: { gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: spacing.sm },
  // Sized from its content, so that a fact moves to the next line instead of breaking in two.
  fact: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.md },
  wideFact: { flexBasis: '100%' },
  factTexts: { flexShrink: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.lg },
});
