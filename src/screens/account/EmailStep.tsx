import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';

import { getErrorCode } from '../../api/errors';
import { useRequestCodeMutation } from '../../api/generated/endpoints';
import { TextField } from '../../components/form';
import { Button } from '../../components/ui';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { SignInLayout } from './SignInLayout';

const MAX_EMAIL_LENGTH = 254;

// zod's own pattern refuses addresses with accents, which the server accepts.
const EMAIL_PATTERN = /^[^\s@"]{1,64}@[^\s@]{1,255}$/;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const [requestCode] = useRequestCodeMutation();
  const invalidMessage = t('signIn.invalidEmail');
  const emailSchema = z.string().trim().toLowerCase().regex(EMAIL_PATTERN, invalidMessage);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(z.object({ email: emailSchema })),
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    const { error } = await requestCode({ codeRequest: { email } });
    if (!error) return onCodeSent(email);
    const isInvalid = getErrorCode(error) === 'validation_failed';
    setError('email', { message: isInvalid ? invalidMessage : getErrorMessage(error) });
  });

  return (
    <SignInLayout
      title={t('signIn.emailTitle')}
      message={t('signIn.emailMessage')}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={formState.isSubmitting}
          onPress={submitEmail}
          style={styles.button}
        />
      }
    >
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        maxLength={MAX_EMAIL_LENGTH}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
