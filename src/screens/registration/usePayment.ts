import {
  useGetPaymentOptionsQuery,
  usePayRegistrationMutation,
} from '../../api/generated/endpoints';

/** The review step and the status screen share the state, so the latter can show a failure. */
export function usePayment(eventId: string) {
  return usePayRegistrationMutation({ fixedCacheKey: `payment:${eventId}` });
}

/** True until the server says otherwise: an attempt without a gateway charges nothing. */
export function useCanPayInApp(): boolean {
  return useGetPaymentOptionsQuery().currentData?.canPayInApp ?? true;
}
