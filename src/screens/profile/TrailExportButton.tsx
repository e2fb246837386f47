import { useTranslation } from 'react-i18next';

import type { CompetitorRead, EventRead } from '../../api/generated/endpoints';
import { Button } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDownload } from '../../hooks/useDownload';
import { useIsOrganizer } from '../../hooks/useIsOrganizer';

interface TrailExportButtonProps {
  event: EventRead;
  competitor: CompetitorRead;
}

/** Shown to the competitor and to organizers once the event has started. */
export function TrailExportButton({ event, competitor }: TrailExportButtonProps) {
  const { t } = useTranslation('control');
  const isOwn = useCurrentUser()?.id === competitor.userId;
  const isOrganizer = useIsOrganizer();
  const { startDownload, isDownloading } = useDownload();
  const hasStarted = event.status === 'live' || event.status === 'finished';
  if (!hasStarted || !(isOwn || isOrganizer)) return null;

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('exportTrail')}
      isLoading={isDownloading}
      onPress={() =>
        void startDownload({
          path: `/competitors/${competitor.id}/trail/export`,
          fileName: `${event.name} - ${competitor.raceNumber}.gpx`,
        })
      }
    />
  );
}
