import { buildUser } from '../../../test/buildUser';
import { emptyValues } from '../../screens/registration/flow/entryValues';
import { draftSaved, registrationDraftsSlice } from '../registrationDraftsSlice';
import { sessionExpired, signedIn, signedOut } from '../sessionSlice';

const { reducer } = registrationDraftsSlice;
const owner = buildUser({ id: 'owner' });
const draft = { eventId: 'event-1', eventName: 'Baja', stepIndex: 1, values: emptyValues };
const savedState = reducer(undefined, draftSaved({ userId: owner.id, draft }));
const expiredState = reducer(savedState, sessionExpired());

it('keeps one draft per event', () => {
  const laterDraft = { ...draft, stepIndex: 2 };

  const state = reducer(savedState, draftSaved({ userId: owner.id, draft: laterDraft }));

  expect(state.drafts).toEqual([laterDraft]);
});

it('keeps the draft when its owner signs in again after an expiry', () => {
  expect(reducer(expiredState, signedIn(owner)).drafts).toEqual([draft]);
});

it('removes the draft when another user signs in', () => {
  expect(reducer(expiredState, signedIn(buildUser({ id: 'other' }))).drafts).toEqual([]);
});

it('removes the draft on a deliberate sign-out', () => {
  expect(reducer(savedState, signedOut()).drafts).toEqual([]);
});
