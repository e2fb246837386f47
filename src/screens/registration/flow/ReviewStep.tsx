import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DriverFacts, VehicleFacts } from '../../../components/registration/entryFacts';
import { Fact, FactCard } from '../../../components/registration/FactCard';
import { PriceSummary } from '../../../components/registration/PriceSummary';
import { Button } from '../../../components/ui';
import type { EntryValues } from '../../../store/registrationDraftsSlice';
import { spacing } from '../../../theme';
import { isZeroAmount } from '../../../utils/money';
import { PaymentInstructions } from '../PaymentInstructions';
import { useCanPayInApp } from '../usePayment';
import type { Step } from './entryRules';
import { computePrice, type EntryContext } from './entryValues';

interface ReviewStepProps {
  values: EntryValues;
  context: EntryContext;
  onEdit: (step: Step) => void;
}

export function ReviewStep({ values, context, onEdit }: ReviewStepProps) {
  const { t } = useTranslation('registration');
  const canPayInApp = useCanPayInApp();
  const price = computePrice(values.logisticsOptions, context);
  const category = context.categories.find(({ id }) => id === values.categoryId);

  const renderEditButton = (step: Step) => (
    <Button
      label={t('review.edit')}
      accessibilityLabel={t('review.editStep', { step: t(`${step}.title`) })}
      variant="ghost"
      size="small"
      onPress={() => onEdit(step)}
      style={styles.editButton}
    />
  );

  return (
    <>
      <PriceSummary price={price} />
      {!canPayInApp && !isZeroAmount(price.amountDue) && (
        <PaymentInstructions instructions={context.event.paymentInstructions} />
      )}
      <FactCard title={t('driver.title')} trailing={renderEditButton('driver')}>
        <DriverFacts driver={values} />
      </FactCard>
      <FactCard title={t('vehicle.title')} trailing={renderEditButton('vehicle')}>
        <Fact label={t('category.title')} value={category?.name ?? ''} />
        <VehicleFacts vehicle={values} />
      </FactCard>
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.lg },
});
