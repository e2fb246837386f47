import type { ReactNode } from 'react';

import { isAccessError } from '../../api/errors';
import { useGetTimingSheetQuery, type TimingSheet } from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { SkeletonList } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';

interface TimingSheetLoaderProps {
  stageId: string;
  title: string;
  /** Renders the whole screen, with `header` at its top. */
  children: (sheet: TimingSheet, header: ReactNode) => ReactNode;
  renderTrailing?: (sheet: TimingSheet) => ReactNode;
}

/** Loads a stage's timing sheet and keeps it current while other officials edit it. */
export function TimingSheetLoader({
  stageId,
  title,
  children,
  renderTrailing,
}: TimingSheetLoaderProps) {
  const getStageTitle = useStageTitle();
  const query = useGetTimingSheetQuery({ stageId });
  const sheet = query.currentData;
  useEventRoom(sheet?.eventId);

  if (!sheet || isAccessError(query.error)) {
    return (
      <Screen header={<Header title={title} />}>
        <QueryView query={query} skeleton={<SkeletonList />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const subtitle = getStageTitle(sheet);
  return children(
    sheet,
    <Header title={title} subtitle={subtitle} trailing={renderTrailing?.(sheet)} />,
  );
}
