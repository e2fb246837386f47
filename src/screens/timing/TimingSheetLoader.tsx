import type { ReactNode } from 'react';

import { useGetTimingSheetQuery, type TimingSheet } from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { Header, QueryScreen } from '../../components/layout';
import { useEventRoom } from '../../hooks/useEventRoom';

interface TimingSheetLoaderProps {
  stageId: string;
  title: string;
  /** Renders the whole screen, with `header` at its top. */
  children: (sheet: TimingSheet, header: ReactNode) => ReactNode;
  skeleton?: ReactNode;
  renderTrailing?: (sheet: TimingSheet) => ReactNode;
}

/** Loads a stage's timing sheet and keeps it current while other officials edit it. */
export function TimingSheetLoader({
  stageId,
  title,
  children,
  skeleton,
  renderTrailing,
}: TimingSheetLoaderProps) {
  const getStageTitle = useStageTitle();
  const query = useGetTimingSheetQuery({ stageId });
  useEventRoom(query.currentData?.eventId);

  return (
    <QueryScreen query={query} skeleton={skeleton} fallbackHeader={<Header title={title} />}>
      {(sheet) =>
        children(
          sheet,
          <Header
            title={title}
            subtitle={getStageTitle(sheet)}
            trailing={renderTrailing?.(sheet)}
          />,
        )
      }
    </QueryScreen>
  );
}
