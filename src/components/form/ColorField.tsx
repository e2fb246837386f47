import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_COLORS, createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { Touchable } from '../ui';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const colorNames = Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[];

/** Holds a `#rrggbb` colour. */
export function ColorField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { value, setValue, frameProps } = useField(props);
  return (
    <FieldFrame {...frameProps}>
      <View accessibilityRole="radiogroup" style={styles.swatches}>
        {colorNames.map((colorName) => {
          const color = CATEGORY_COLORS[colorName];
          return (
            <Touchable
              key={colorName}
              haptic="selection"
              accessibilityRole="radio"
              accessibilityLabel={t(`colors.${colorName}`)}
              aria-checked={color === value}
              onPress={() => setValue(color)}
              style={styles.cell}
            >
              <View style={[styles.ring, color === value && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: color }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: radius.pill },
}));
