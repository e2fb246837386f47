import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { getErrorCode, getFieldErrors } from '../../../api/errors';
import { showErrorToast } from '../../../components/feedback/toast';
import { useLeaveAfterSave } from '../../../components/layout';
import { areEqual, mergeEdits } from './mergeEdits';

interface EditorOptions<Values, Output, Saved> {
  schema: z.ZodType<Output, z.ZodTypeDef, Values>;
  /** The values on the server, or the defaults of a new item. */
  savedValues: Values;
  /** The version of `savedValues`; undefined for a new item. */
  version: number | undefined;
  /**
   * Rejects with the request's error. A create sends `newId`, which is the same in every attempt,
   * so that saving again after a lost response adds no second item.
   */
  save: (values: Output, newId: string) => Promise<Saved>;
  /** Replaces the default of going back. */
  navigateAfterSave?: (saved: Saved) => void;
}

/** The part of `useEditor`'s result that does not depend on the form's fields. */
export interface Editor {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  /** The fields that both the user and another organizer changed. */
  conflictingNames: string[];
  acceptRemoteValues(): void;
  submit(): Promise<void>;
}

/**
 * A form for one versioned item. When a newer version arrives, by a socket message or by the
 * refetch that follows a refused save, it is merged into the form and the user's input is kept.
 */
export function useEditor<Values extends FieldValues, Output extends FieldValues, Saved>({
  schema,
  savedValues,
  version,
  save,
  navigateAfterSave,
}: EditorOptions<Values, Output, Saved>) {
  const { t } = useTranslation('console');
  const leave = useLeaveAfterSave();
  const [newId] = useState(() => randomUUID());
  const [merge, setMerge] = useState({
    version,
    savedValues,
    mergedValues: savedValues,
    conflictingNames: [] as string[],
  });
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    values: merge.mergedValues,
    mode: 'onTouched',
  });

  if (merge.version !== version) {
    const local = form.getValues();
    const next = mergeEdits({ base: merge.savedValues, local, remote: savedValues });
    const conflictingNames = [...new Set([...merge.conflictingNames, ...next.conflictingNames])];
    setMerge({ version, savedValues, mergedValues: next.mergedValues, conflictingNames });
  }

  function acceptRemoteValues() {
    const remoteEntries = merge.conflictingNames.map((name) => [name, savedValues[name]]);
    const mergedValues = { ...form.getValues(), ...Object.fromEntries(remoteEntries) };
    setMerge({ ...merge, mergedValues, conflictingNames: [] });
  }

  function showSaveError(error: unknown) {
    const fieldErrors = Object.entries(getFieldErrors(error)).filter(
      ([name]) => name in savedValues,
    );
    for (const [name, code] of fieldErrors) {
      const message = t(`errors.${code}`, { defaultValue: t('validation.invalid') });
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    }
    if (getErrorCode(error) === 'version_conflict') {
      showErrorToast(t(version === undefined ? 'conflict.alreadyCreated' : 'conflict.notSaved'));
    } else if (fieldErrors.length === 0) showErrorToast(error);
  }

  const submit = form.handleSubmit(async (values) => {
    try {
      const saved = await save(values, newId);
      leave(navigateAfterSave && (() => navigateAfterSave(saved)));
    } catch (error) {
      showSaveError(error);
    }
  });

  const editor: Editor = {
    hasUnsavedChanges: form.formState.isDirty || !areEqual(merge.mergedValues, merge.savedValues),
    isSaving: form.formState.isSubmitting,
    conflictingNames: merge.conflictingNames,
    acceptRemoteValues,
    submit: () => submit(),
  };
  return { editor, form, control: form.control };
}
