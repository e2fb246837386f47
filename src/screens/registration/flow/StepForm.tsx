import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '../../../components/feedback/toast';
import { FormScreen } from '../../../components/layout';
import { Button, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { type EntryValues, entryValuesSchema } from '../../../store/registrationDraftsSlice';
import { spacing } from '../../../theme';
import { CategoryStep } from './CategoryStep';
import { DriverStep } from './DriverStep';
import { createStepSchema, type Step } from './entryRules';
import type { EntryContext } from './entryValues';
import { LogisticsStep } from './LogisticsStep';
import { ReviewStep } from './ReviewStep';
import { VehicleStep } from './VehicleStep';

interface StepFormProps {
  step: Step;
  context: EntryContext;
  values: EntryValues;
  header: ReactNode;
  submitLabel: string;
  /** Set when the server refused a field of this step. */
  shouldValidate: boolean;
  onChange: (values: EntryValues) => void;
  onSubmit: () => unknown;
  onBack?: () => void;
  onEdit: (step: Step) => void;
}

/** One step. Each has a form of its own, so that it opens at the top and without errors. */
export function StepForm(props: StepFormProps) {
  const { step, context, values, shouldValidate, onChange, onBack } = props;
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const [isUploading, setIsUploading] = useState(false);
  const { startDate } = context.event;
  const { control, formState, handleSubmit, subscribe, trigger } = useForm<EntryValues>({
    defaultValues: values,
    mode: 'onTouched',
    resolver: zodResolver(
      createStepSchema(step, {
        categories: context.categories,
        startDate,
        formattedStartDate: format.date(startDate, 'long'),
      }),
    ),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Parsing copies the values, which the store would otherwise freeze inside the form.
        callback: (state) =>
          state.type === 'change' && onChange(entryValuesSchema.parse(state.values)),
      }),
    [subscribe, onChange],
  );

  useEffect(() => {
    if (shouldValidate) void trigger();
  }, [shouldValidate, trigger]);

  const stepProps = { control, context };
  const footer = (
    <>
      {onBack && (
        <Button
          label={t('flow.back')}
          variant="secondary"
          disabled={formState.isSubmitting}
          onPress={onBack}
        />
      )}
      <Button
        label={props.submitLabel}
        isLoading={formState.isSubmitting}
        disabled={isUploading}
        onPress={handleSubmit(props.onSubmit, () => showErrorToast(t('flow.checkFields')))}
        style={styles.submit}
      />
    </>
  );

  return (
    <FormScreen header={props.header} footer={footer}>
      <View style={styles.heading}>
        <Text variant="display" accessibilityRole="header">
          {t(`${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`${step}.message`)}</Text>
      </View>
      {step === 'category' && <CategoryStep {...stepProps} />}
      {step === 'driver' && <DriverStep {...stepProps} onUploadingChange={setIsUploading} />}
      {step === 'vehicle' && <VehicleStep {...stepProps} />}
      {step === 'logistics' && <LogisticsStep {...stepProps} />}
      {step === 'review' && <ReviewStep values={values} context={context} onEdit={props.onEdit} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs }, submit: { flex: 1 } });
