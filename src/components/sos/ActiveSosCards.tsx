import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SosAlertRead, useListActiveSosAlertsQuery } from '../../api/generated/endpoints';
import { applyOpacity, createStyles, spacing } from '../../theme';
import { Button, Card, Icon, Text } from '../ui';
import { AcknowledgeButton } from './AcknowledgeButton';
import { sosIcons } from './sosIcons';
import { useSosSummary } from './useSosSummary';

function ActiveSosCard({ alert }: { alert: SosAlertRead }) {
  const { t } = useTranslation('sos');
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, details } = useSosSummary(alert);
  const isOpen = alert.status === 'open';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name={sosIcons[alert.kind]} size={28} color="error" />
        <View style={styles.grow}>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption">{isOpen ? details : t('summary.acknowledged', { details })}</Text>
        </View>
      </View>
      <View style={styles.buttons}>
        {isOpen && <AcknowledgeButton alertId={alert.id} style={styles.button} />}
        <Button
          label={t('showOnMap')}
          variant="dangerOutline"
          onPress={() => navigation.navigate('SosAlert', { alertId: alert.id })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

/** One card for each SOS of any event that has not been closed. For organizers only. */
export function ActiveSosCards() {
  const { currentData } = useListActiveSosAlertsQuery();
  return currentData?.map((alert) => <ActiveSosCard key={alert.id} alert={alert} />);
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    borderColor: applyOpacity(colors.error, 0.5),
    backgroundColor: colors.errorTint,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
