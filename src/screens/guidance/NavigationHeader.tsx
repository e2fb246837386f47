import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '../../components/form';
import { Icon, IconButton, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflinePacks } from '../../hooks/useOfflinePacks';
import { MAX_INSTRUMENT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { joinDetails } from '../../utils/format';
import { usePackStatus } from './usePackStatus';
import { PackStatusLabel } from './PackStatusLabel';
import type { NavigableStage } from './useNavigableStages';
import { usePackStageTitle } from './usePackStageTitle';

interface NavigationHeaderProps {
  stages: NavigableStage[];
  stage: NavigableStage | undefined;
  onSelectStage: (stageId: string) => void;
}

function StagePicker({
  stages,
  stage,
  onSelectStage,
}: NavigationHeaderProps & { stage: NavigableStage }) {
  const { t } = useTranslation('guidance');
  const format = useFormatters();
  const getTitle = usePackStageTitle();
  const { packs } = useOfflinePacks();
  const getPackStatus = usePackStatus();
  const [isOpen, setIsOpen] = useState(false);
  const getStatus = ({ stageId, summary }: NavigableStage) =>
    getPackStatus(packs[stageId], summary);

  const options = stages.map((option) => ({
    value: option.stageId,
    label: getTitle(option),
    description: joinDetails(
      format.date(option.stageDate, 'short'),
      option.summary && format.distance(option.summary.lengthKm),
      option.summary?.isReleased === false
        ? t('unreleased.short')
        : t(`pack.status.${getStatus(option)}`),
    ),
  }));

  return (
    <>
      <Touchable
        accessibilityHint={t('chooseStage')}
        onPress={() => setIsOpen(true)}
        style={styles.titles}
      >
        <View style={styles.titleRow}>
          <Text
            variant="subheading"
            color="panelText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
            style={styles.title}
          >
            {getTitle(stage)}
          </Text>
          <Icon name="caret-down" size={12} color="panelTextSecondary" />
        </View>
        <PackStatusLabel status={getStatus(stage)} color="panelTextSecondary" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('chooseStage')}
        options={options}
        value={stage.stageId}
        onSelect={onSelectStage}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function NavigationHeader({ stage, ...props }: NavigationHeaderProps) {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        color="panelText"
        label={t('close')}
        onPress={navigation.goBack}
      />
      {stage ? (
        <StagePicker stage={stage} {...props} />
      ) : (
        <Text
          variant="subheading"
          color="panelText"
          accessibilityRole="header"
          maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
          style={styles.fill}
        >
          {t('title')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.sm,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  fill: { flex: 1 },
});
