import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type PressApplicant,
  useRejectPressRequestMutation,
  useRevokePressAccessMutation,
} from '../../../api/generated/endpoints';
import { TextField } from '../../../components/form';
import { FormSheet } from '../../../components/form/FormSheet';
import { MAX_REASON_LENGTH } from './decisionSheets';

interface PressRefusalSheetProps {
  request: PressApplicant;
  onClose: () => void;
}

export function PressRefusalSheet({ request, onClose }: PressRefusalSheetProps) {
  const { t } = useTranslation('registration');
  const [rejectRequest] = useRejectPressRequestMutation();
  const [revokeAccess] = useRevokePressAccessMutation();
  const form = useForm({ defaultValues: { reason: '' } });
  const { id: requestId, version } = request;
  const kind = request.status === 'approved' ? 'revoke' : 'reject';
  const sendDecision = kind === 'revoke' ? revokeAccess : rejectRequest;

  return (
    <FormSheet
      form={form}
      title={t(`press.${kind}.title`, { name: request.displayName || request.email })}
      submitLabel={t(`press.${kind}.submit`)}
      isDestructive
      onSubmit={({ reason }) => sendDecision({ requestId, pressDecision: { reason, version } })}
      onSuccess={onClose}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('rejection.reason')}
        hint={t('press.reasonHint')}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
