import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventRead, PositionFix } from '../../api/generated/endpoints';
import { FavouriteButton } from '../../components/competitor';
import { StageProgressStat } from '../../components/competitor/StageProgressStat';
import { Button, IconButton, Notice, NumberPlate, Stat, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme';
import { getStaleMinutes } from '../../utils/positions';
import { DraggableSheet } from './DraggableSheet';
import { describeVehicle, type Entrant } from './vehicles';

interface VehicleSheetProps {
  event: EventRead;
  entrant: Entrant;
  position: PositionFix | undefined;
  isActive: boolean;
  isFollowing: boolean;
  onFollowChange: (isFollowing: boolean) => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

function PositionStats({ event, position }: { event: EventRead; position: PositionFix }) {
  const { t } = useTranslation('map');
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
  const navigation = useNavigation();

  return (
    <DraggableSheet isActive={props.isActive} onHeightChange={onHeightChange} onClose={onClose}>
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
        <IconButton icon="close" color="textSecondary" label={t('sheet.close')} onPress={onClose} />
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
    </DraggableSheet>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  identity: { flex: 1, marginLeft: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
