import { chooseStage } from '../chooseStage';
import type { NavigableStage } from '../useNavigableStages';

const stages = [
  { stageId: 'monday', stageDate: '2027-03-08' },
  { stageId: 'morning', stageDate: '2027-03-09' },
  { stageId: 'afternoon', stageDate: '2027-03-09' },
] as NavigableStage[];

it("prefers today's stage to a current stage that was cached yesterday", () => {
  expect(chooseStage({ stages, currentStageId: 'monday' }, null, '2027-03-09')?.stageId).toBe(
    'morning',
  );
});

it('reopens the stage that was opened today', () => {
  const lastOpened = { stageId: 'afternoon', date: '2027-03-09' };

  expect(chooseStage({ stages }, lastOpened, '2027-03-09')?.stageId).toBe('afternoon');
});

it('ignores the stage that was opened yesterday', () => {
  const lastOpened = { stageId: 'monday', date: '2027-03-08' };

  expect(chooseStage({ stages }, lastOpened, '2027-03-09')?.stageId).toBe('morning');
});
