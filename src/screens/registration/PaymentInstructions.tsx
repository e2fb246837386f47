import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';

export function PaymentInstructions({ instructions }: { instructions: string }) {
  const { t } = useTranslation('registration');
  return (
    <Notice
      tone="info"
      icon="card"
      title={t('payment.howToPay')}
      message={instructions || t('payment.noInstructions')}
    />
  );
}
