import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, MAX_INSTRUMENT_FONT_SCALE, spacing } from '../../theme';
import { IconButton, Text } from '../ui';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `large` is for the root screen of a bottom tab. */
  size?: 'compact' | 'large';
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Tabs or progress, below the title. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  size = 'compact',
  leading = size === 'large' ? 'none' : 'back',
  onLeadingPress,
  trailing,
  children,
}: HeaderProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, size === 'large' && styles.largeRow]}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'arrow-back' : 'close'}
            label={t(leading)}
            onPress={onLeadingPress ?? navigation.goBack}
            style={styles.leading}
          />
        )}
        <View style={styles.titles}>
          <Text
            variant={size === 'large' ? 'display' : 'subheading'}
            accessibilityRole="header"
            maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
            numberOfLines={1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  largeRow: { minHeight: 68, paddingVertical: spacing.sm },
  leading: { marginLeft: -spacing.md },
  titles: { flex: 1, marginRight: spacing.xs },
}));
