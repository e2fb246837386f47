import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Header } from '../../../components/layout';
import { StepProgress } from '../../../components/ui';
import { useRegistrationDrafts } from '../../../hooks/useRegistrationDrafts';
import { useAppDispatch } from '../../../store/hooks';
import { draftSaved, type RegistrationDraft } from '../../../store/registrationDraftsSlice';
import { joinDetails } from '../../../utils/format';
import { findFieldStep, type Step, STEPS } from './entryRules';
import type { EntryContext } from './entryValues';
import { StepForm } from './StepForm';
import { useSubmission } from './useSubmission';

export type FlowState = Pick<RegistrationDraft, 'stepIndex' | 'values'>;

interface RegistrationFlowProps {
  userId: string;
  context: EntryContext;
  initialState: FlowState;
}

export function RegistrationFlow({ userId, context, initialState }: RegistrationFlowProps) {
  const { t } = useTranslation('registration');
  const dispatch = useAppDispatch();
  const { id: eventId, name: eventName } = context.event;
  const isDraftSaved = useRegistrationDrafts().some((draft) => draft.eventId === eventId);
  const [state, setState] = useState(initialState);
  const [refusedStep, setRefusedStep] = useState<Step | null>(null);
  const { stepIndex, values } = state;
  const step = STEPS[stepIndex] ?? 'category';
  const { getSubmitLabel, submitEntry } = useSubmission(context, (fieldName) => {
    setRefusedStep(findFieldStep(fieldName));
    openStep(STEPS.indexOf(findFieldStep(fieldName)));
  });

  function saveState(nextState: FlowState) {
    setState(nextState);
    dispatch(draftSaved({ userId, draft: { eventId, eventName, ...nextState } }));
  }

  function openStep(nextIndex: number) {
    saveState({ values, stepIndex: nextIndex });
  }

  // Android's back button goes to the previous step before it leaves the flow.
  useFocusEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      openStep(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  });

  const progress = { currentStep: stepIndex + 1, stepCount: STEPS.length };
  const header = (
    <Header
      title={t('flow.title', { eventName })}
      subtitle={joinDetails(t('flow.step', progress), isDraftSaved ? t('flow.draftSaved') : '')}
      leading="close"
    >
      <StepProgress {...progress} />
    </Header>
  );

  return (
    <StepForm
      key={step}
      step={step}
      context={context}
      values={values}
      header={header}
      submitLabel={step === 'review' ? getSubmitLabel(values) : t('flow.continue')}
      shouldValidate={step === refusedStep}
      onChange={(nextValues) => saveState({ stepIndex, values: nextValues })}
      onSubmit={() => (step === 'review' ? submitEntry(values) : openStep(stepIndex + 1))}
      onBack={stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined}
      onEdit={(editedStep) => openStep(STEPS.indexOf(editedStep))}
    />
  );
}
