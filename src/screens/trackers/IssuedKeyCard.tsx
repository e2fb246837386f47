import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import type { TrackerKey } from '../../api/generated/endpoints';
import { showErrorToast } from '../../components/feedback/toast';
import { Button, Card, Divider, Notice, Text } from '../../components/ui';
import { spacing } from '../../theme';

interface IssuedKeyCardProps {
  issuedKey: TrackerKey;
  intervalS: number;
  competitorLabel: string;
}

export function IssuedKeyCard({ issuedKey, intervalS, competitorLabel }: IssuedKeyCardProps) {
  const { t } = useTranslation('control');
  const instructions = (['traccar', 'osmand', 'owntracks'] as const).map((client) => ({
    title: t(`setup.instructions.${client}.title`),
    steps: t(`setup.instructions.${client}.steps`, { ...issuedKey, intervalS }),
  }));

  function shareInstructions() {
    const message = t('setup.shareMessage', {
      competitor: competitorLabel,
      key: issuedKey.key,
      instructions: instructions.map(({ title, steps }) => `${title}\n${steps}`).join('\n\n'),
    });
    Share.share({ message }).catch(showErrorToast);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.section}>
        <Text variant="overline" color="textSecondary">
          {t('setup.key')}
        </Text>
        <Text variant="heading" selectable>
          {issuedKey.key}
        </Text>
      </View>
      <Notice icon="eye-off-outline" message={t('setup.shownOnce')} />
      <Button icon="share-outline" label={t('setup.share')} onPress={shareInstructions} />
      {instructions.map(({ title, steps }) => (
        <View key={title} style={styles.card}>
          <Divider />
          <View style={styles.section}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary" selectable>
              {steps}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  section: { gap: spacing.xs },
});
