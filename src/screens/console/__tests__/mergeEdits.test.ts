import { mergeEdits } from '../editing/mergeEdits';

const base = { name: 'Baja', location: 'Nevada' };

it('combines edits to different fields', () => {
  const local = { ...base, name: 'Amargosa Baja' };
  const remote = { ...base, location: 'Utah' };

  expect(mergeEdits({ base, local, remote })).toEqual({
    mergedValues: { name: 'Amargosa Baja', location: 'Utah' },
    conflictingNames: [],
  });
});

it('keeps the local value of a field that both sides changed, and names the field', () => {
  const local = { ...base, name: 'Local' };

  expect(mergeEdits({ base, local, remote: { ...base, name: 'Remote' } })).toEqual({
    mergedValues: local,
    conflictingNames: ['name'],
  });
});

it('reports no conflict when both sides made the same edit', () => {
  const edited = { ...base, name: 'Same' };

  expect(mergeEdits({ base, local: edited, remote: edited }).conflictingNames).toEqual([]);
});
