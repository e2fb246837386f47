import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCredentials } from '../../../../test/buildUser';
import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { renderRoute } from '../../../../test/render';

async function submitEmail(email: string, responses: FakeResponses = {}) {
  const app = await renderRoute(
    'Tabs',
    { screen: 'Account' },
    { responses: { 'POST /auth/request': null, ...responses } },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function openCodeStep(verification: FakeResponses[string] = buildCredentials()) {
  const app = await submitEmail('noor@example.com', { 'POST /auth/verify': verification });
  return { ...app, codeInput: await screen.findByLabelText('6-digit code') };
}

it('sends the address without spaces or capitals', async () => {
  const { api } = await submitEmail(' Noor@Example.com ');

  await screen.findByText('We sent a code to noor@example.com.');
  expect(api.getRequests('POST /auth/request')[0]?.body).toEqual({ email: 'noor@example.com' });
});

it('refuses a malformed address without a request', async () => {
  const { api } = await submitEmail('noor.example.com');

  await screen.findByText('Enter an address like name@example.com.');
  expect(api.getRequests('POST /auth/request')).toEqual([]);
});

it.each([
  [422, 'validation_failed', /Enter an address like/],
  [429, 'rate_limited', /Too many tries/],
  [503, 'mail_unavailable', /We couldn't send the e-mail/],
])('keeps the address after %i %s', async (status, code, message) => {
  await submitEmail('noor@example.com', { 'POST /auth/request': respondWithError(status, code) });

  await screen.findByText(message);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('noor@example.com');
});

it('signs in with a pasted code and returns to the previous screen', async () => {
  const { api, codeInput } = await openCodeStep();

  fireEvent.changeText(codeInput, '482 913');

  expect(await screen.findByText('Noor Rahimi')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '482913' } }]);
});

it.each([
  ['code_invalid', "That code isn't right. Tries left: 2."],
  ['code_expired', /That code has expired/],
  ['code_attempts_exceeded', /Too many wrong tries/],
])('explains %s and clears the code', async (code, message) => {
  const details = { remainingAttemptCount: 2 };
  const { codeInput } = await openCodeStep(respondWithError(401, code, { details }));

  fireEvent.changeText(codeInput, '111111');

  await screen.findByText(message);
  expect(codeInput).toHaveDisplayValue('');
});

it('keeps the code when there is no connection', async () => {
  const { adapters, codeInput } = await openCodeStep();
  act(() => adapters.network.setOnline(false));

  fireEvent.changeText(codeInput, '482913');

  await screen.findByText(/No connection/);
  expect(codeInput).toHaveDisplayValue('482913');
});

it('sends a new code after 30 s', async () => {
  const { api } = await openCodeStep();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  const resendButton = await screen.findByText('Send a new code', {}, { timeout: 10_000 });
  clock.mockRestore();
  fireEvent.press(resendButton);

  await waitFor(() => expect(api.getRequests('POST /auth/request')).toHaveLength(2));
});

it('goes back to correct the address', async () => {
  await openCodeStep();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('noor@example.com');
});
