import { createEmail } from './support/accounts';
import { createRally } from './support/builders';
import { expect, test } from './support/fixtures';

test('the Race tab follows an event that is finished by mistake and reopened', async ({
  page,
  organizer,
  signIn,
}) => {
  const { event, category } = await createRally(organizer, { status: 'live' });
  const crew = await signIn(page, createEmail());
  await organizer.post(`/events/${event.id}/competitors`, {
    userId: crew.session.user.id,
    name: 'Noor Rahimi',
    raceNumber: 42,
    categoryId: category.id,
  });
  await page.goto('/race');
  await expect(page.getByRole('button', { name: 'Start sharing' })).toBeVisible();

  await organizer.patch(`/events/${event.id}`, { status: 'finished' });
  await expect(page.getByText('Event finished')).toBeVisible();
  await organizer.patch(`/events/${event.id}`, { status: 'live' });

  await expect(page.getByRole('button', { name: 'Start sharing' })).toBeVisible();
});
