import { toSafeFileName } from '../toSafeFileName';

describe('toSafeFileName', () => {
  it.each([
    ['Baja Aragón 2/3.csv', 'Baja-Aragón-2-3.csv'],
    ['../100% #1?.pdf', '100-1-.pdf'],
    ['.gpx', 'file.gpx'],
    [`${'a'.repeat(300)}.jpg`, `${'a'.repeat(80)}.jpg`],
  ])('converts %s', (fileName, expected) => expect(toSafeFileName(fileName)).toBe(expected));
});
