import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CategoryRead, CompetitorRead } from '../../api/generated/endpoints';
import { FavouriteButton } from '../../components/competitor';
import { EventCover } from '../../components/event/EventCover';
import { Avatar, IconButton, NumberPlate, Text } from '../../components/ui';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { applyOpacity, createStyles, radius, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/format';

const LONG_NAME_LENGTH = 28;

interface ProfileHeroProps {
  competitor: CompetitorRead;
  category: CategoryRead | undefined;
  coverUrl: string | null;
  isUnderStatusBar: boolean;
}

export function ProfileHero({
  competitor,
  category,
  coverUrl,
  isUnderStatusBar,
}: ProfileHeroProps) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const { id, name, raceNumber, nationality, team, vehicle, photoUrl } = competitor;

  return (
    <View
      style={[styles.hero, isNarrow && styles.narrowHero, { paddingTop: insets.top + spacing.sm }]}
    >
      {isFocused && isUnderStatusBar && <StatusBar style="light" />}
      <EventCover uri={coverUrl} />
      <LinearGradient
        colors={[colors.mediaScrim, applyOpacity(colors.mediaBackground, 0.1)]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.actions}>
        <IconButton
          icon="arrow-back"
          variant="overlay"
          label={t('back')}
          onPress={navigation.goBack}
        />
        <FavouriteButton competitorId={id} name={name} variant="overlay" />
      </View>
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <Avatar name={name} uri={photoUrl} color={category?.colour} size={isNarrow ? 52 : 76} />
        </View>
        <View style={styles.texts}>
          <View style={styles.plateRow}>
            <NumberPlate raceNumber={raceNumber} color={category?.colour} />
            <Text variant="bodyStrong" color="onMedia" numberOfLines={1} style={styles.category}>
              {joinDetails(category?.name, nationality)}
            </Text>
          </View>
          <Text
            variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'display'}
            color="onMedia"
            accessibilityRole="header"
          >
            {name}
          </Text>
          <Text color="onMedia" numberOfLines={2}>
            {joinDetails(team, vehicle)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { gap: 80, padding: spacing.lg },
  narrowHero: { gap: spacing.xxxl },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  identity: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  avatarRing: { borderWidth: 3, borderColor: colors.onMedia, borderRadius: radius.pill },
  texts: { flex: 1 },
  plateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  category: { flex: 1 },
}));
