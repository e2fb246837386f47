import { addTagTypes, api } from '../../api/generated/endpoints';
import type { Services } from '../../services/getServices';
import type { AppDispatch } from '../createStore';
import { sessionExpired, sessionUpdated, signedIn, signedOut } from '../sessionSlice';

/** Copies the session to the store, and drops responses that belong to the previous user. */
export function syncSession(dispatch: AppDispatch, { session }: Services) {
  dispatch(sessionUpdated(session.getState()));

  return session.subscribe((event, state) => {
    if (event === 'signedOut' || event === 'expired') {
      dispatch(event === 'expired' ? sessionExpired() : signedOut());
      dispatch(api.util.resetApiState());
    } else if (event === 'signedIn' && state.user) {
      dispatch(signedIn(state.user));
      dispatch(api.util.invalidateTags([...addTagTypes]));
    } else {
      dispatch(sessionUpdated(state));
    }
  });
}
