import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import type { TrackerKey, TrackerSettings } from '../../api/generated/endpoints';
import { showErrorToast } from '../../components/feedback/toast';
import { Button, Card, Notice, SegmentedControl, Text } from '../../components/ui';
import { MAX_INSTRUMENT_FONT_SCALE, spacing } from '../../theme';
import { listClientSettings, TRACKER_CLIENTS, type TrackerClient } from './listClientSettings';

interface IssuedKeyCardProps {
  issuedKey: TrackerKey;
  settings: Required<TrackerSettings>;
  competitorLabel: string;
}

export function IssuedKeyCard({ issuedKey, settings, competitorLabel }: IssuedKeyCardProps) {
  const { t } = useTranslation('control');
  const [client, setClient] = useState<TrackerClient>('traccar');
  const settingsByClient = listClientSettings(issuedKey, settings.reportingIntervalS, t);

  function shareInstructions() {
    const sections = TRACKER_CLIENTS.map(({ value, label }) =>
      [label, ...settingsByClient[value].map((setting) => setting.join(': '))].join('\n'),
    );
    const message = t('setup.shareMessage', {
      competitor: competitorLabel,
      key: issuedKey.key,
      instructions: sections.join('\n\n'),
    });
    Share.share({ message }).catch(showErrorToast);
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.key}>
          <Text variant="overline" color="textSecondary">
            {t('setup.key')}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE} selectable>
            {issuedKey.key}
          </Text>
        </View>
        <Notice icon="eye-off-outline" message={t('setup.shownOnce')} />
        <Button icon="share-outline" label={t('setup.share')} onPress={shareInstructions} />
      </Card>
      <Card style={styles.card}>
        <SegmentedControl options={TRACKER_CLIENTS} value={client} onChange={setClient} />
        {settingsByClient[client].map(([label, value]) => (
          <View key={label}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="bodyStrong" selectable>
              {value}
            </Text>
          </View>
        ))}
        {client === 'osmand' && settings.speedUnit !== 'mps' && (
          <Notice message={t('setup.client.osmandUnit')} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  key: { gap: spacing.xs },
});
