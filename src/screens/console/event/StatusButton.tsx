import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useUpdateEventMutation, type EventStatus } from '../../../api/generated/endpoints';
import { getErrorCode } from '../../../api/errors';
import { showErrorToast, showSuccessToast } from '../../../components/feedback/toast';
import { Button, ConfirmDialog, ListGroup, SwitchRow } from '../../../components/ui';
import type { ConsoleEntryProps } from './types';

const nextStatuses: Record<EventStatus, EventStatus> = {
  draft: 'upcoming',
  upcoming: 'live',
  live: 'finished',
  finished: 'live',
};

/** Moves the event to its next status, after a confirmation that says what follows. */
export function StatusButton({
  event,
  style,
}: ConsoleEntryProps & { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['console', 'registration']);
  const [updateEvent, { isLoading }] = useUpdateEventMutation();
  // The dialog closes if another organizer changes the status first, so it confirms no other step.
  const [confirmingStatus, setConfirmingStatus] = useState<EventStatus | null>(null);
  const [shouldCloseEntries, setShouldCloseEntries] = useState(true);
  const { id: eventId, name, status, version } = event;
  const isStartingWithOpenEntries = status === 'upcoming' && event.registrationOpen;

  async function advanceStatus() {
    const eventUpdate = {
      status: nextStatuses[status],
      version,
      ...(isStartingWithOpenEntries && { registrationOpen: !shouldCloseEntries }),
    };
    const { error } = await updateEvent({ eventId, eventUpdate });
    setConfirmingStatus(null);
    if (!error) showSuccessToast(t(`status.${status}.done`, { name }));
    else showErrorToast(getErrorCode(error) === 'version_conflict' ? t('status.conflict') : error);
  }

  return (
    <>
      <Button
        label={t(`status.${status}.button`)}
        variant={status === 'draft' ? 'primary' : 'secondary'}
        onPress={() => setConfirmingStatus(status)}
        style={style}
      />
      <ConfirmDialog
        visible={confirmingStatus === status}
        title={t(`status.${status}.title`, { name })}
        message={t(`status.${status}.message`)}
        confirmLabel={t(`status.${status}.confirm`)}
        isLoading={isLoading}
        onConfirm={advanceStatus}
        onCancel={() => setConfirmingStatus(null)}
      >
        {isStartingWithOpenEntries && (
          <ListGroup>
            <SwitchRow
              title={t('registration:closeEntries')}
              value={shouldCloseEntries}
              onValueChange={setShouldCloseEntries}
            />
          </ListGroup>
        )}
      </ConfirmDialog>
    </>
  );
}
