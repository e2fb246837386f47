import { screen } from '@testing-library/react-native';

import { buildCompetitor, buildEvent } from '../../../../test/buildEvent';
import { buildUser } from '../../../../test/buildUser';
import { renderWithProviders } from '../../../../test/render';
import { StageProgressCard } from '../../../components/competitor/StageProgressStat';
import { TrailExportButton } from '../TrailExportButton';

it('shows the stage kilometre', async () => {
  const progress = { stageNumber: 3, phase: 'on_stage', distanceKm: 142.3, lengthKm: 211.8 };

  await renderWithProviders(<StageProgressCard competitorId="c204" />, {
    responses: { 'GET /competitors/c204/stage-progress': { progress } },
  });

  expect(await screen.findByText('km 142')).toBeOnTheScreen();
  expect(screen.getByText('of 212')).toBeOnTheScreen();
});

it.each([
  ['u1', 1],
  ['u2', 0],
])('shows user u1, for the entry of %s, %i export buttons', async (userId, expectedCount) => {
  const button = (
    <TrailExportButton event={buildEvent()} competitor={buildCompetitor({ userId })} />
  );

  await renderWithProviders(button, { user: buildUser({ id: 'u1' }) });

  expect(screen.queryAllByRole('button', { name: 'Export trail as GPX' })).toHaveLength(
    expectedCount,
  );
});
