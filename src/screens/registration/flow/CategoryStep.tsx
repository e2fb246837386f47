import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../components/form';
import { Fact, FactCard } from '../../../components/registration/FactCard';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { OptionCard } from './OptionCard';
import type { StepProps } from './types';

export function CategoryStep({ control, context: { event, categories } }: StepProps) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const fee = format.price(event.entryFee, event.currency);

  return (
    <>
      <View accessibilityRole="radiogroup" style={styles.options}>
        {categories.map(({ id, name, colour }) => (
          <OptionCard
            key={id}
            role="radio"
            title={name}
            color={colour}
            isChecked={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
        {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      </View>
      <FactCard title={event.name}>
        <Fact
          label={t('category.dates')}
          value={format.dateRange(event.startDate, event.endDate, { hasYear: true })}
        />
        <Fact label={t('category.location')} value={event.location} />
        <Fact label={t('price.entryFee')} value={fee} />
      </FactCard>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
