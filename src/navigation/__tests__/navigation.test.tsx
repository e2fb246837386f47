import { getStateFromPath } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/buildEvent';
import { buildUser } from '../../../test/buildUser';
import { renderLink, renderRoute, renderWithProviders } from '../../../test/render';
import { Text } from '../../components/ui';
import { linkingConfig } from '../linking';
import { ScreenGuard } from '../ScreenGuard';
import { stackScreens } from '../stackScreens';

describe('tab bar', () => {
  it('gives an organizer Console in place of Entries', async () => {
    await renderRoute('Tabs', { screen: 'Account' }, { user: buildUser({ role: 'organizer' }) });

    expect(screen.getByRole('tab', { name: 'Console' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Entries' })).toBeNull();
  });

  it('hides Console from a participant', async () => {
    await renderRoute('Tabs', { screen: 'Account' }, { user: buildUser({ role: 'participant' }) });

    expect(screen.queryByRole('tab', { name: 'Console' })).toBeNull();
  });
});

describe('links', () => {
  it.each(['http://localhost/share/events/e1', 'dustline://events/e1'])(
    'opens the event of %s',
    async (url) => {
      const responses = { 'GET /events/e1': buildEvent({ id: 'e1', name: 'Linked Rally' }) };

      await renderLink(url, { responses });

      expect(await screen.findByRole('header', { name: 'Linked Rally' })).toBeOnTheScreen();
    },
  );

  it('opens a linked screen over the tabs', () => {
    const state = getStateFromPath('/sign-in', linkingConfig);

    expect(state?.routes.map((route) => route.name)).toEqual(['Tabs', 'SignIn']);
  });

  it('restricts every console path to organizers', () => {
    const unrestrictedScreens = stackScreens.filter(
      ([, { path, access }]) => path?.startsWith('console') && access !== 'organizer',
    );

    expect(unrestrictedScreens).toEqual([]);
  });
});

describe('ScreenGuard', () => {
  it.each([
    ['a visitor', undefined, 'Sign in to continue'],
    ['a participant', buildUser({ role: 'participant' }), 'For organizers only'],
    ['an organizer', buildUser({ role: 'organizer' }), 'Content'],
  ])('handles %s on an organizer screen', async (_description, user, expectedText) => {
    await renderWithProviders(
      <ScreenGuard access="organizer">
        <Text>Content</Text>
      </ScreenGuard>,
      { user },
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('renders a crashed screen again on Retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const Content = jest.fn((): React.ReactNode => {
      throw new Error('Render failed');
    });
    await renderWithProviders(
      <ScreenGuard>
        <Content />
      </ScreenGuard>,
    );
    Content.mockImplementation(() => <Text>Content</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

it('contains a render error of the tab navigator itself', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await renderRoute('Tabs', { screen: 'Account' }, { responses: { 'GET /events': {} } });

  expect(await screen.findByText(/couldn't show this screen/)).toBeOnTheScreen();
});
