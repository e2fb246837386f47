import { buildEvent } from '../../../../test/buildEvent';
import { listEventItems } from '../listEventItems';

const events = [
  buildEvent({ id: 'june', status: 'upcoming', startDate: '2027-06-04', location: 'Aragón' }),
  buildEvent({ id: 'january', status: 'finished', startDate: '2027-01-22' }),
  buildEvent({ id: 'april', status: 'upcoming', startDate: '2027-04-17' }),
  buildEvent({ id: 'february', status: 'finished', startDate: '2027-02-10' }),
  buildEvent({ id: 'march', status: 'live', startDate: '2027-03-09' }),
];

it('lists the live event, then the soonest upcoming, then the latest finished', () => {
  const items = listEventItems(events, { status: 'all', query: '' });

  expect(items.map(({ key }) => key)).toEqual([
    'march',
    'upcoming',
    'april',
    'june',
    'finished',
    'february',
    'january',
  ]);
});

it('features only the first of two live events', () => {
  const secondLiveEvent = buildEvent({ id: 'second', startDate: '2027-03-10' });

  const items = listEventItems([...events, secondLiveEvent], { status: 'live', query: '' });

  expect(items.map(({ type }) => type)).toEqual(['featured', 'section', 'card']);
});

it('finds an event by its location', () => {
  const items = listEventItems(events, { status: 'all', query: 'aragon' });

  expect(items.map(({ key }) => key)).toEqual(['upcoming', 'june']);
});

it('features the next event while none is live', () => {
  const eventsBetweenRounds = events.filter(({ status }) => status !== 'live');

  const [firstItem] = listEventItems(eventsBetweenRounds, { status: 'all', query: '' });

  expect(firstItem).toMatchObject({ type: 'next', key: 'april' });
});
