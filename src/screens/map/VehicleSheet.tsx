import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventRead, PositionFix } from '../../api/generated/endpoints';
import { FavouriteButton } from '../../components/competitor';
import { StageProgressStat } from '../../components/competitor/StageProgressStat';
import { useBottomInset } from '../../components/layout';
import { Button, IconButton, Notice, NumberPlate, Stat, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { getStaleMinutes } from '../../utils/positions';
import { describeVehicle, type Entrant } from './vehicles';

interface VehicleSheetProps {
  event: EventRead;
  entrant: Entrant;
  position: PositionFix | undefined;
  isFollowing: boolean;
  onFollowChange: (isFollowing: boolean) => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

function PositionStats({ event, position }: { event: EventRead; position: PositionFix }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const format = useFormatters();
  const staleMinutes = getStaleMinutes(position, useServerTime(5000));
  const speed = position.speedKmh === null ? { value: '–' } : format.speedParts(position.speedKmh);
  const fixTime = format.clockTime(position.recordedAt, {
    timeZone: event.timeZone,
    hasSeconds: true,
  });

  return (
    <>
      <View style={styles.row}>
        <Stat label={t('sheet.speed')} {...speed} />
        <StageProgressStat competitorId={position.competitorId} />
        <Stat label={t('sheet.lastFix')} value={fixTime} />
      </View>
      {staleMinutes !== null && (
        <Notice
          icon="time-outline"
          message={t('sheet.stale', { age: format.age(staleMinutes * 60_000) })}
        />
      )}
    </>
  );
}

export const VehicleSheet = memo(function VehicleSheet(props: VehicleSheetProps) {
  const { event, entrant, position, isFollowing, onFollowChange, onHeightChange, onClose } = props;
  const { competitor, category } = entrant;
  const { t } = useTranslation('map');
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();

  return (
    <BottomSheet
      // An accessible container would hide its buttons from VoiceOver.
      accessible={false}
      enablePanDownToClose
      onClose={onClose}
      handleComponent={null}
      backgroundStyle={styles.background}
    >
      <BottomSheetView
        style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <NumberPlate raceNumber={competitor.raceNumber} color={category?.colour} size="large" />
          <View style={styles.identity}>
            <Text variant="heading" accessibilityRole="header" numberOfLines={2}>
              {competitor.name}
              <Text
                variant="captionStrong"
                color="textSecondary"
              >{` ${competitor.nationality}`}</Text>
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {describeVehicle(entrant)}
            </Text>
          </View>
          <FavouriteButton competitorId={competitor.id} name={competitor.name} />
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('sheet.close')}
            onPress={onClose}
          />
        </View>
        {position ? (
          <PositionStats event={event} position={position} />
        ) : (
          <Notice tone="neutral" icon="locate-outline" message={t('sheet.noPosition')} />
        )}
        <View style={styles.row}>
          <Button
            label={t(isFollowing ? 'sheet.following' : 'sheet.follow')}
            icon={isFollowing ? 'checkmark' : 'locate'}
            variant={isFollowing ? 'secondary' : 'primary'}
            disabled={!position}
            onPress={() => onFollowChange(!isFollowing)}
            style={styles.button}
          />
          <Button
            label={t('sheet.profile')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('CompetitorProfile', {
                competitorId: competitor.id,
              })
            }
            style={styles.button}
          />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
});

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  identity: { flex: 1, marginLeft: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
