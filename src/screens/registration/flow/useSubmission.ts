import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getFieldErrors } from '../../../api/errors';
import {
  useCorrectRegistrationMutation,
  useCreateRegistrationMutation,
} from '../../../api/generated/endpoints';
import { showErrorToast } from '../../../components/feedback/toast';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppDispatch } from '../../../store/hooks';
import { draftRemoved, type EntryValues } from '../../../store/registrationDraftsSlice';
import { getExcess, isZeroAmount } from '../../../utils/money';
import { useCanPayInApp, usePayment } from '../usePayment';
import { computePrice, type EntryContext, toRequestBody } from './entryValues';

/** Submits the entry, pays what is due and opens its status. A refusal keeps the draft. */
export function useSubmission(context: EntryContext, onInvalidField: (name: string) => void) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canPayInApp = useCanPayInApp();
  const { event, registration } = context;
  const [createRegistration] = useCreateRegistrationMutation();
  const [correctRegistration] = useCorrectRegistrationMutation();
  const [payRegistration, payment] = usePayment(event.id);

  function getSubmitLabel(values: EntryValues): string {
    const { amountDue } = computePrice(values.logisticsOptions, context);
    return canPayInApp && !isZeroAmount(amountDue)
      ? t('payment.pay', { amount: format.money(amountDue, event.currency) })
      : t('review.submit');
  }

  async function submitEntry(values: EntryValues) {
    const price = computePrice(values.logisticsOptions, context);
    const registrationCreate = toRequestBody(values, price);
    const { data: saved, error } = await (registration
      ? correctRegistration({ registrationId: registration.id, registrationCreate })
      : createRegistration({ eventId: event.id, registrationCreate }));

    // `already_registered` follows a submission whose response was lost.
    if (!saved && getErrorCode(error) !== 'already_registered') {
      const [fieldName] = Object.keys(getFieldErrors(error));
      if (fieldName) onInvalidField(fieldName);
      showErrorToast(error);
      return;
    }
    dispatch(draftRemoved(event.id));
    payment.reset();
    // A price that rose after the review was shown needs a tap of its own on the status screen.
    const isPriceAgreed = saved && isZeroAmount(getExcess(saved.amountDue, price.amountDue));
    if (isPriceAgreed && saved.status === 'submitted' && canPayInApp) {
      await payRegistration({ registrationId: saved.id });
    }
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('RegistrationStatus', { eventId: event.id }));
    }
  }

  return { getSubmitLabel, submitEntry };
}
