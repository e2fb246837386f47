import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fact } from '../../../components/registration/FactCard';
import { Notice } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { computePrice } from './entryValues';
import { OptionCard } from './OptionCard';
import type { StepProps } from './types';

export function LogisticsStep({ control, context }: StepProps) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const { field } = useController({ control, name: 'logisticsOptions' });
  const { value: optionIds, onChange: setOptionIds } = field;
  const { options, event } = context;

  function toggleOption(optionId: string) {
    const otherIds = optionIds.filter((id) => id !== optionId);
    setOptionIds(optionIds.includes(optionId) ? otherIds : [...otherIds, optionId]);
  }

  if (options.length === 0) return <Notice tone="neutral" message={t('logistics.none')} />;
  return (
    <>
      <View style={styles.options}>
        {options.map(({ id, name, description, price }) => (
          <OptionCard
            key={id}
            role="checkbox"
            title={name}
            description={description}
            price={format.price(price, event.currency)}
            isChecked={optionIds.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
      </View>
      <Fact
        label={t('logistics.total')}
        value={format.money(computePrice(optionIds, context).total, event.currency)}
        isTotal
      />
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
