import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  type PressRequestRead,
  useRequestPressAccessMutation,
} from '../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../api/limits';
import { TextField } from '../../components/form';
import { FormSheet } from '../../components/form/FormSheet';
import { Notice, Text } from '../../components/ui';

const MAX_NOTE_LENGTH = 1000;

interface PressRequestSheetProps {
  previousRequest: PressRequestRead | null;
  onClose: () => void;
}

export function PressRequestSheet({ previousRequest, onClose }: PressRequestSheetProps) {
  const { t } = useTranslation('account');
  const [requestAccess] = useRequestPressAccessMutation();
  const form = useForm({
    defaultValues: { outlet: previousRequest?.outlet ?? '', note: previousRequest?.note ?? '' },
    resolver: zodResolver(
      z.object({ outlet: z.string().trim().min(1, t('press.outletRequired')), note: z.string() }),
    ),
  });

  return (
    <FormSheet
      form={form}
      title={t('press.request')}
      submitLabel={t('press.send')}
      onSubmit={(pressRequestCreate) => requestAccess({ pressRequestCreate })}
      onSuccess={onClose}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('press.message')}</Text>
      {previousRequest?.reason ? (
        <Notice title={t('press.reason')} message={previousRequest.reason} />
      ) : null}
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
