import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCategory,
  buildCompetitor,
  buildEvent,
  buildStage,
} from '../../../../test/buildEvent';
import { buildResultRow, buildStandings } from '../../../../test/buildResults';
import { renderRoute } from '../../../../test/render';

function renderProfile(competitorId = 'c1', event = buildEvent()) {
  const stages = [4, 2].map((overallRank, index) => ({
    ...buildResultRow(3),
    stageId: `s${index}`,
    number: index,
    stageStatus: 'final',
    overallRank,
  }));
  return renderRoute(
    'CompetitorProfile',
    { competitorId },
    {
      responses: {
        'GET /competitors/c1': buildCompetitor({ id: 'c1', coDriverName: 'Tomás Vidal' }),
        'GET /competitors/c1/results': { overall: buildResultRow(2), fractionDigits: 0, stages },
        'GET /events/e1': event,
        'GET /events/e1/categories': [buildCategory()],
        'GET /events/e1/stages': [buildStage()],
        'GET /events/e1/standings': buildStandings(),
      },
    },
  );
}

it.each(['Inés Carvallo', 'Tomás Vidal', 'Chile', '1:01:00', '30', 'Show on map'])(
  'shows "%s"',
  async (text) => {
    await renderProfile();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it('describes the chart of overall positions to a screen reader', async () => {
  await renderProfile();

  expect(await screen.findByLabelText('Prologue: 4th, Stage 1: 2nd')).toBeOnTheScreen();
});

it('offers no map once the event has finished', async () => {
  await renderProfile('c1', buildEvent({ status: 'finished' }));
  await screen.findByText('Total time');

  expect(screen.queryByText('Show on map')).toBeNull();
});

it('says that a removed competitor is not available', async () => {
  await renderProfile('removed');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

it('leads from a removed competitor to the list of events', async () => {
  await renderProfile('removed');

  fireEvent.press(await screen.findByRole('button', { name: 'See all events' }));

  expect(await screen.findByRole('header', { name: 'Events' })).toBeOnTheScreen();
});

it("opens the hub of the competitor's event", async () => {
  await renderProfile('c1', buildEvent({ status: 'upcoming' }));

  fireEvent.press(await screen.findByRole('button', { name: /^Event/ }));

  expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeOnTheScreen();
});
