import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  type PressRequestCreate,
  type PressRequestRead,
  useRequestPressAccessMutation,
  useUpdateMeMutation,
} from '../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../api/limits';
import { TextField } from '../../components/form';
import { FormSheet } from '../../components/form/FormSheet';
import { Notice, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';

const MAX_NOTE_LENGTH = 1000;

interface PressRequestSheetProps {
  /** Asks for a name too, so that organizers see more than an e-mail address. */
  isNameMissing: boolean;
  previousRequest: PressRequestRead | null;
  onClose: () => void;
}

export function PressRequestSheet({
  isNameMissing,
  previousRequest,
  onClose,
}: PressRequestSheetProps) {
  const { t } = useTranslation('account');
  const [requestAccess] = useRequestPressAccessMutation();
  const { session } = useServices();
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({
    defaultValues: {
      displayName: '',
      outlet: previousRequest?.outlet ?? '',
      note: previousRequest?.note ?? '',
    },
    resolver: zodResolver(
      z.object({
        displayName: z.string().trim(),
        outlet: z.string().trim().min(1, t('press.outletRequired')),
        note: z.string(),
      }),
    ),
  });

  async function sendRequest(values: PressRequestCreate & { displayName: string }) {
    const { displayName, ...pressRequestCreate } = values;
    if (displayName) {
      const { data: user, error } = await updateMe({ userUpdate: { displayName } });
      if (!user) return { error };
      void session.updateUser(user);
    }
    return requestAccess({ pressRequestCreate });
  }

  return (
    <FormSheet
      form={form}
      title={t('press.request')}
      submitLabel={t('press.send')}
      onSubmit={sendRequest}
      onSuccess={onClose}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('press.message')}</Text>
      {previousRequest?.reason ? (
        <Notice title={t('press.reason')} message={previousRequest.reason} />
      ) : null}
      {isNameMissing && (
        <TextField
          control={form.control}
          name="displayName"
          label={t('displayName.label')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <TextField
        control={form.control}
        name="outlet"
        label={t('press.outlet')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('press.note')}
        hint={t('press.noteHint')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
}
