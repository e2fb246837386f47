import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { useStageProgress } from '../../components/event/useStageProgress';
import { showErrorToast } from '../../components/feedback/toast';
import { Header, ScrollableTabs } from '../../components/layout';
import { EventStatusBadge, IconButton } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { joinDetails } from '../../utils/format';
import { getShareUrl } from '../../utils/links';
import { hubTabs } from './hubTabs';
import type { HubTabKey } from './types';

interface HubHeaderProps {
  event: EventRead;
  activeKey: HubTabKey;
  onTabChange: (key: HubTabKey) => void;
}

export function HubHeader({ event, activeKey, onTabChange }: HubHeaderProps) {
  const { t } = useTranslation('events');
  const format = useFormatters();
  const { apiUrl } = useAdapters();
  const stageProgress = useStageProgress(event);
  // The dates say that an event is upcoming or finished, so a narrow header omits that badge.
  const hasBadge = !useIsNarrow() || event.status === 'live' || event.status === 'draft';
  const subtitle =
    event.status === 'live' && stageProgress
      ? joinDetails(stageProgress, event.currentStage?.name)
      : joinDetails(format.dateRange(event.startDate, event.endDate), event.location);

  function shareEvent() {
    const url = getShareUrl(apiUrl, `events/${event.id}`);
    Share.share({ message: t('hub.shareMessage', { name: event.name, url }) }).catch(
      showErrorToast,
    );
  }

  return (
    <Header
      title={event.name}
      subtitle={subtitle}
      trailing={
        <>
          {hasBadge && <EventStatusBadge status={event.status} />}
          {event.status !== 'draft' && (
            <IconButton icon="share-outline" label={t('hub.share')} onPress={shareEvent} />
          )}
        </>
      }
    >
      <ScrollableTabs
        tabs={hubTabs.map(({ key }) => ({ key, label: t(`hub.tabs.${key}`) }))}
        activeKey={activeKey}
        onChange={onTabChange}
      />
    </Header>
  );
}
