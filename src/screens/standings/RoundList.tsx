import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StandingsRound } from '../../api/generated/endpoints';
import { EventStatusBadge, ListGroup, ListRow, Text } from '../../components/ui';
import { spacing } from '../../theme';

export function RoundList({ rounds }: { rounds: StandingsRound[] }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <ListGroup title={t('standings.rounds')}>
        {rounds.map(({ eventId, name, status }, index) => (
          <ListRow
            key={eventId}
            leading={
              <Text variant="bodyBold" color="textSecondary">
                {t('standings.roundCode', { number: index + 1 })}
              </Text>
            }
            title={name}
            trailing={<EventStatusBadge status={status} />}
            onPress={() => navigation.navigate('EventHub', { eventId })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('standings.rules')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg },
});
