import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Button, Notice, Sheet } from '../ui';

interface FormSheetProps<Values extends FieldValues, Output extends FieldValues> {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** Returns a mutation's result. After an error the sheet shows it and keeps the input. */
  onSubmit: (values: Output) => Promise<{ error?: unknown }>;
  onSuccess: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form that sends one request. */
export function FormSheet<Values extends FieldValues, Output extends FieldValues>(
  props: FormSheetProps<Values, Output>,
) {
  const { form, title, submitLabel, isDestructive, onSubmit, onSuccess, onClose, children } = props;
  const [errorMessage, setErrorMessage] = useState('');

  const submitForm = form.handleSubmit(async (values) => {
    setErrorMessage('');
    const { error } = await onSubmit(values);
    if (error) setErrorMessage(getErrorMessage(error));
    else onSuccess();
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      hasUnsavedInput={form.formState.isDirty}
      footer={
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {children}
    </Sheet>
  );
}
