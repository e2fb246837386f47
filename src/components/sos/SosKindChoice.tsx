import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutgoingSos } from '../../services/sos/outgoingSos';
import { createStyles, radius, spacing } from '../../theme';
import { Icon, Notice, Text, Touchable } from '../ui';
import { sosIcons } from './sosIcons';

const choices = [
  { kind: 'medical', color: 'onDanger' },
  { kind: 'mechanical', color: 'onWarning' },
] as const;

export function SosKindChoice({ onChoose }: { onChoose: (kind: OutgoingSos['kind']) => void }) {
  const { t } = useTranslation('sos');
  const styles = useStyles();

  return (
    <>
      {choices.map(({ kind, color }) => (
        <Touchable
          key={kind}
          haptic="warning"
          accessibilityLabel={t(`choice.${kind}.title`)}
          accessibilityHint={t(`choice.${kind}.message`)}
          onPress={() => onChoose(kind)}
          style={[styles.choice, styles[kind]]}
        >
          <Icon name={sosIcons[kind]} size={36} color={color} />
          <View style={styles.text}>
            <Text variant="title" color={color}>
              {t(`choice.${kind}.title`)}
            </Text>
            <Text color={color}>{t(`choice.${kind}.message`)}</Text>
          </View>
        </Touchable>
      ))}
      <Notice tone="neutral" icon="cellular-outline" message={t('limits')} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  choice: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.lg,
  },
  medical: { backgroundColor: colors.danger },
  mechanical: { backgroundColor: colors.warning },
  text: { flex: 1 },
}));
