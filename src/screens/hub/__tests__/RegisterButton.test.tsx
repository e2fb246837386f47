import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/buildEvent';
import { buildRegistration } from '../../../../test/buildRegistration';
import { buildUser } from '../../../../test/buildUser';
import { renderWithProviders } from '../../../../test/render';
import type { EventRead } from '../../../api/generated/endpoints';
import { useHubFooter } from '../useHubFooter';

function HubFooter({ event }: { event: EventRead }) {
  return useHubFooter(event);
}

it('offers Register while registration is open', async () => {
  await renderWithProviders(<HubFooter event={buildEvent({ registrationOpen: true })} />);

  expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
});

it('has no button while registration is closed', async () => {
  await renderWithProviders(<HubFooter event={buildEvent({ registrationOpen: false })} />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('leads to the entry once the user has submitted one', async () => {
  await renderWithProviders(<HubFooter event={buildEvent({ registrationOpen: true })} />, {
    user: buildUser(),
    responses: { 'GET /me/registrations': [buildRegistration({ status: 'paid' })] },
  });

  expect(await screen.findByRole('button', { name: 'Your entry: Paid' })).toBeOnTheScreen();
});
