import { fireEvent, screen } from '@testing-library/react-native';

import { buildCategory, buildCompetitor, buildEvent } from '../../../../test/buildEvent';
import { pressButton } from '../../../../test/pressButton';
import { renderWithProviders } from '../../../../test/render';
import { CompetitorsTab } from '../CompetitorsTab';

const driver = buildCompetitor();
const rider = buildCompetitor({
  id: 'c7',
  raceNumber: 7,
  name: 'Aiko Tanabe',
  categoryId: 'bikes',
});

function renderTab(competitors = [rider, driver]) {
  return renderWithProviders(<CompetitorsTab event={buildEvent()} />, {
    responses: {
      'GET /events/e1/categories': [buildCategory(), buildCategory({ id: 'bikes', name: 'Bikes' })],
      'GET /events/e1/competitors': competitors,
    },
  });
}

function getVisibleNames() {
  return screen.queryAllByText(/^(Inés|Aiko) /).map((element) => element.props.children);
}

// The list renders further rows from a timer.
jest.useFakeTimers();

it('says that there are no competitors yet', async () => {
  await renderTab([]);

  expect(await screen.findByText('No competitors yet')).toBeOnTheScreen();
});

it('finds a competitor by race number', async () => {
  await renderTab();

  fireEvent.changeText(await screen.findByLabelText('Number, name, team or vehicle'), '204');

  expect(getVisibleNames()).toEqual(['Inés Carvallo']);
});

it('filters by category', async () => {
  await renderTab();

  await pressButton('Bikes');

  expect(getVisibleNames()).toEqual(['Aiko Tanabe']);
});

it('filters by favourites without an account', async () => {
  await renderTab();
  await pressButton('Add Inés Carvallo to favourites');

  await pressButton('Favourites');

  expect(getVisibleNames()).toEqual(['Inés Carvallo']);
});

it('explains favourites when there are none', async () => {
  await renderTab();

  await pressButton('Favourites');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

it('renders only the rows near the screen out of 500', async () => {
  await renderTab(
    Array.from({ length: 500 }, (_, index) =>
      buildCompetitor({ id: `c${index}`, raceNumber: index }),
    ),
  );

  const rows = await screen.findAllByText('Inés Carvallo');

  expect(rows.length).toBeLessThan(40);
});
