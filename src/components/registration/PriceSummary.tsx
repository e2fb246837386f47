import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RegistrationProgress } from '../../api/generated/endpoints';
import { useFormatters } from '../../hooks/useFormatters';
import { getExcess, isZeroAmount } from '../../utils/money';
import { Divider, Text } from '../ui';
import { Fact, FactCard } from './FactCard';

export type Price = Pick<
  RegistrationProgress,
  'currency' | 'entryFee' | 'logisticsItems' | 'total' | 'amountPaid' | 'amountDue'
>;

export function PriceSummary({ price, children }: { price: Price; children?: ReactNode }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const formatPrice = (amount: number) => format.price(amount, price.currency);
  const overpayment = getExcess(price.amountPaid, price.total);
  const hasPayment = !isZeroAmount(price.amountPaid);

  return (
    <FactCard title={t('price.title')}>
      <Fact label={t('price.entryFee')} value={formatPrice(price.entryFee)} />
      {price.logisticsItems.map((item) => (
        <Fact key={item.id} label={item.name} value={formatPrice(item.price)} />
      ))}
      <Divider />
      <Fact label={t('price.total')} value={formatPrice(price.total)} isTotal />
      {hasPayment && <Fact label={t('price.paid')} value={formatPrice(price.amountPaid)} />}
      {hasPayment && !isZeroAmount(price.amountDue) && (
        <Fact label={t('price.due')} value={formatPrice(price.amountDue)} isTotal />
      )}
      {!isZeroAmount(overpayment) && (
        <Text variant="captionStrong" color="warningText">
          {t('price.overpaid', { amount: formatPrice(overpayment) })}
        </Text>
      )}
      {children}
    </FactCard>
  );
}
