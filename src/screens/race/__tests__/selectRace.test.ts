import { buildRace } from '../../../../test/buildRace';
import { selectRace } from '../selectRace';

const finishedRace = buildRace({ eventStatus: 'finished', endDate: '2027-03-13' });

function setToday(day: number) {
  jest.useFakeTimers({ now: new Date(2027, 2, day, 12) });
}

afterEach(() => jest.useRealTimers());

it('keeps a finished race for two days after its last day', () => {
  setToday(15);

  expect(selectRace([finishedRace])).toBe(finishedRace);
});

it('drops a finished race on the third day', () => {
  setToday(16);

  expect(selectRace([finishedRace])).toBeUndefined();
});

it('prefers a live race to one that has just finished', () => {
  setToday(14);
  const liveRace = buildRace({ eventId: 'next' });

  expect(selectRace([finishedRace, liveRace])).toBe(liveRace);
});
