import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/buildUser';
import { renderRoute } from '../../../test/render';
import { i18n } from '../../i18n/i18n';
import { linkingConfig } from '../linking';
import { stackScreens } from '../stackScreens';

const organizer = buildUser({ role: 'organizer' });
const tabNames = Object.keys((linkingConfig?.screens.Tabs as { screens: object }).screens);

/** Every screen finds the ids that it reads among these. */
const params = {
  alertId: 'alert-1',
  competitorId: 'competitor-1',
  eventId: 'event-1',
  newsId: 'news-1',
  photoId: 'photo-1',
  registrationId: 'registration-1',
  stageId: 'stage-1',
  streamId: 'stream-1',
};

it.each(stackScreens.map(([name]) => name))(
  'opens %s with no network and a way out',
  async (name) => {
    await renderRoute(name, params as never, { user: organizer, isOnline: false });

    expect(await screen.findAllByLabelText(/^(Back$|Close)/)).not.toHaveLength(0);
    expect(screen.queryByText(i18n.t('crash.title'))).toBeNull();
  },
);

it.each(tabNames)('opens the %s tab with no network', async (name) => {
  await renderRoute('Tabs', { screen: name } as never, { user: organizer, isOnline: false });

  expect(await screen.findAllByRole('header')).not.toHaveLength(0);
  expect(screen.queryByText(i18n.t('crash.title'))).toBeNull();
});
