import { useState } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <CodeStep email={email} onBack={() => setIsCodeSent(false)} onSignedIn={navigation.goBack} />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
