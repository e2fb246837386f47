import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isNetworkError } from '../../api/errors';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/generated/endpoints';
import { showSuccessToast } from '../../components/feedback/toast';
import { Button, playHaptic, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../theme';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { SignInLayout } from './SignInLayout';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onBack, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useServices();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, resend] = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitCode(enteredCode: string) {
    if (verification.isLoading) return;
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t('signIn.incompleteCode'));

    const { data, error } = await verifyCode({ codeVerification: { email, code: enteredCode } });
    playHaptic(data ? 'success' : 'error');
    if (data) {
      void session.signIn(data);
      return onSignedIn();
    }
    setErrorMessage(getErrorMessage(error));
    // A code that never reached the server can still be right.
    if (!isNetworkError(error)) setCode('');
  }

  function updateCode(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode() {
    const { error } = await requestCode({ codeRequest: { email } });
    setErrorMessage(error && getErrorMessage(error));
    if (error) return;
    setCode('');
    restartCountdown();
    showSuccessToast(t('signIn.codeResent'));
  }

  return (
    <SignInLayout
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', { email })}
      onBack={onBack}
      footer={
        <Button
          label={t('common:signIn')}
          isLoading={verification.isLoading}
          onPress={() => submitCode(code)}
          style={styles.button}
        />
      }
    >
      <CodeInput value={code} error={errorMessage} onChange={updateCode} />
      {remainingSeconds > 0 ? (
        <Text color="textSecondary" align="center" style={styles.countdown}>
          {t('signIn.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          label={t('signIn.resend')}
          variant="ghost"
          size="small"
          isLoading={resend.isLoading}
          onPress={resendCode}
        />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  countdown: { paddingVertical: spacing.md },
});
