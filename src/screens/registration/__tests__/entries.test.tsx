import { fireEvent, screen } from '@testing-library/react-native';

import { buildRace } from '../../../../test/buildRace';
import { buildRegistration } from '../../../../test/buildRegistration';
import { buildUser } from '../../../../test/buildUser';
import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import { EntriesScreen } from '../EntriesScreen';

const user = buildUser();
const entry = buildRegistration();

function renderStatus(responses: FakeResponses) {
  return renderRoute(
    'RegistrationStatus',
    { eventId: entry.eventId },
    { user, responses: { 'GET /me/registrations': [entry], ...responses } },
  );
}

describe('EntriesScreen', () => {
  it('asks a visitor to sign in', async () => {
    await renderWithProviders(<EntriesScreen />);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('tells a visitor what the tab is for', async () => {
    await renderWithProviders(<EntriesScreen />);

    expect(screen.getByText(/^Enter a rally in a few minutes/)).toBeOnTheScreen();
  });

  it('lists an entry with its next step', async () => {
    const responses = { 'GET /me/registrations': [entry] };
    await renderWithProviders(<EntriesScreen />, { user, responses });

    expect(await screen.findByText('€450.00 to pay')).toBeOnTheScreen();
  });
});

describe('RegistrationStatusScreen', () => {
  it("shows the organizer's instructions when the server has no gateway", async () => {
    await renderStatus({ 'GET /payment-options': { canPayInApp: false } });

    expect(await screen.findByText('Pay at the rally office.')).toBeOnTheScreen();
    expect(screen.queryByText('Pay €450.00')).toBeNull();
  });

  it('explains a declined payment', async () => {
    await renderStatus({
      [`POST /registrations/${entry.id}/pay`]: respondWithError(402, 'payment_declined'),
    });

    fireEvent.press(await screen.findByText('Pay €450.00'));

    expect(await screen.findByText(/you were not charged/)).toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    const rejectedEntry = buildRegistration({ status: 'rejected', rejectReason: 'Old licence' });
    await renderStatus({ 'GET /me/registrations': [rejectedEntry] });

    expect(await screen.findByText('Old licence')).toBeOnTheScreen();
  });
});

describe('withdrawal', () => {
  const approvedEntry = buildRegistration({ status: 'approved', raceNumber: 42, amountPaid: 450 });

  function renderApprovedEntry(eventStatus: 'upcoming' | 'live') {
    return renderStatus({
      'GET /me/registrations': [approvedEntry],
      'GET /me/races': [buildRace({ eventId: entry.eventId, eventStatus })],
    });
  }

  it('says that a payment is not refunded automatically', async () => {
    await renderApprovedEntry('upcoming');

    fireEvent.press(await screen.findByText('Withdraw entry'));

    expect(screen.getByText(/€450.00 you paid is not refunded/)).toBeOnTheScreen();
  });

  it('is not offered to an approved crew once the event is live', async () => {
    await renderApprovedEntry('live');

    await screen.findByText("You're in");

    expect(screen.queryByText('Withdraw entry')).toBeNull();
  });

  it('shows a refusal in the dialog', async () => {
    await renderStatus({
      [`POST /registrations/${entry.id}/withdraw`]: respondWithError(409, 'payment_pending'),
    });

    fireEvent.press(await screen.findByText('Withdraw entry'));
    fireEvent.press(screen.getByText('Withdraw'));

    expect(await screen.findByText(/still being confirmed/)).toBeOnTheScreen();
  });

  it('offers to enter again afterwards', async () => {
    await renderStatus({ 'GET /me/registrations': [buildRegistration({ status: 'draft' })] });

    expect(await screen.findByRole('button', { name: 'Enter again' })).toBeOnTheScreen();
  });
});
