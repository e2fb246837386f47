import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryView } from '../../components/feedback/QueryView';
import { EmptyState } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import type { RootScreenProps } from '../../navigation/types';
import { stageOpened } from '../../store/guidanceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { darkColors, spacing, ThemeProvider } from '../../theme';
import { toCalendarDate } from '../../utils/format';
import { chooseStage } from './chooseStage';
import { NavigationHeader } from './NavigationHeader';
import { PanelControls } from './PanelControls';
import { PanelSkeleton } from './PanelSkeleton';
import { StageGuidance } from './StageGuidance';
import { useNavigableStages } from './useNavigableStages';

export function NavigationScreen({ navigation, route }: RootScreenProps<'Navigation'>) {
  const { eventId, stageId } = route.params;
  const { t } = useTranslation('guidance');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEventRoom(eventId);

  const query = useNavigableStages(eventId);
  const lastOpenedStage = useAppSelector(({ guidance }) => guidance.lastOpenedStage);
  const stages = query.currentData?.stages ?? [];
  const stage =
    stages.find((candidate) => candidate.stageId === stageId) ??
    (query.currentData &&
      chooseStage(query.currentData, lastOpenedStage, toCalendarDate(new Date())));
  const openStageId = stage?.stageId;

  useEffect(() => {
    if (!openStageId) return;
    // As a parameter, the stage stays open past midnight and when the event moves on.
    navigation.setParams({ stageId: openStageId });
    dispatch(stageOpened({ stageId: openStageId, date: toCalendarDate(new Date()) }));
  }, [dispatch, navigation, openStageId]);

  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar style="light" />}
      <View
        style={[
          styles.panel,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <NavigationHeader
          stages={stages}
          stage={stage}
          onSelectStage={(selectedId) => navigation.setParams({ stageId: selectedId })}
        />
        {stage ? (
          <StageGuidance key={stage.stageId} stage={stage} />
        ) : (
          <>
            <QueryView query={query} skeleton={<PanelSkeleton />}>
              {() => (
                <EmptyState
                  icon="map-outline"
                  title={t('noRoutes.title')}
                  message={t('noRoutes.message')}
                />
              )}
            </QueryView>
            <PanelControls eventId={eventId} guidance={null} />
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: darkColors.panel,
  },
});
