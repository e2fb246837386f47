import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { useUpdateMeMutation } from '../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../api/limits';
import { TextField } from '../../components/form';
import { Button, Sheet } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps) {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const [updateMe] = useUpdateMeMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName },
    resolver: zodResolver(
      z.object({ displayName: z.string().trim().min(1, t('displayName.required')) }),
    ),
  });

  const saveName = handleSubmit(async (userUpdate) => {
    const { data: user, error } = await updateMe({ userUpdate });
    if (!user) return setError('displayName', { message: getErrorMessage(error) });
    void session.updateUser(user);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('displayName.edit')}
      onClose={onClose}
      footer={
        <Button
          label={t('displayName.save')}
          isLoading={formState.isSubmitting}
          onPress={saveName}
        />
      }
    >
      <TextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}
