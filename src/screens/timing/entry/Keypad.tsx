import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components/ui';
import { createStyles, MAX_INSTRUMENT_FONT_SCALE, MIN_TOUCH_SIZE, radius } from '../../../theme';
import type { KeypadKey } from '../../../utils/timeEntry';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
];
const KEY_HEIGHT_RATIO = 0.064;
const KEY_GAP = 6;

/** The app's own pad: it never slides away between entries, and has the same keys everywhere. */
export function Keypad({ onPress }: { onPress: (key: KeypadKey) => void }) {
  const { t } = useTranslation('timing');
  const styles = useStyles();
  const height = Math.max(MIN_TOUCH_SIZE, useWindowDimensions().height * KEY_HEIGHT_RATIO);
  const labels: Record<string, string> = {
    '.': t('entry.decimalPoint'),
    delete: t('entry.delete'),
  };

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              haptic="selection"
              accessibilityLabel={labels[key] ?? key}
              onPress={() => onPress(key)}
              style={[styles.key, { height }]}
            >
              {key === 'delete' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}));
