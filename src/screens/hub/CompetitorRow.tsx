import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { CategoryRead, CompetitorRead } from '../../api/generated/endpoints';
import { FavouriteButton } from '../../components/competitor';
import { NumberPlate, Text, Touchable } from '../../components/ui';
import { createStyles, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

interface CompetitorRowProps {
  competitor: CompetitorRead;
  category: CategoryRead | undefined;
}

export const CompetitorRow = memo(function CompetitorRow({
  competitor,
  category,
}: CompetitorRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: competitorId, name } = competitor;
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('CompetitorProfile', { competitorId })}
        style={styles.link}
      >
        <NumberPlate raceNumber={competitor.raceNumber} color={category?.colour} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="micro" color="textSecondary">
              {competitor.nationality}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(category?.name, competitor.vehicle, competitor.team)}
          </Text>
        </View>
      </Touchable>
      <FavouriteButton competitorId={competitorId} name={name} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1 },
}));
