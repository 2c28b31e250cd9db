import { createReportFormSchema, getPresetPeriod } from './reportForm';

const LIMITS = { birthDate: '2020-05-01', firstRecordDate: '2024-02-03', today: '2027-01-10' };

function parseForm(values) {
  const defaults = { range: 'custom', from: '2026-12-01', to: '2026-12-31', note: '' };
  return createReportFormSchema(LIMITS).safeParse({ ...defaults, ...values });
}

test.each([
  ['1M', '2026-12-10'],
  ['3M', '2026-10-10'],
  ['6M', '2026-07-11'],
  ['1Y', '2026-01-09'],
  ['All', '2024-02-03'],
])('preset %s runs from %s to today', (range, from) => {
  expect(parseForm({ range }).data.period).toEqual({ from, to: '2027-01-10' });
});

test('a preset does not start before the birth date', () => {
  expect(getPresetPeriod('1Y', { ...LIMITS, birthDate: '2026-11-01' }).from).toBe('2026-11-01');
});

test('All is today alone if the first record is dated tomorrow', () => {
  expect(getPresetPeriod('All', { ...LIMITS, firstRecordDate: '2027-01-11' }).from).toBe('2027-01-10');
});

test('a preset ignores invalid custom dates', () => {
  expect(parseForm({ range: '3M', from: '2030-01-01', to: '2001-01-01' }).success).toBe(true);
});

test('a custom period can be one day', () => {
  expect(parseForm({ to: '2026-12-01' }).data.period).toEqual({ from: '2026-12-01', to: '2026-12-01' });
});

test('a note of 500 characters is accepted', () => {
  expect(parseForm({ note: '🐈'.repeat(500) }).success).toBe(true);
});

test.each([
  ['an inverted period', { to: '2026-11-30' }, 'to', 'Choose Dec 1, 2026 or a later date.'],
  ['a future end', { to: '2027-01-11' }, 'to', 'Choose today or an earlier date.'],
  ['a future start', { from: '2027-01-11' }, 'from', 'Choose today or an earlier date.'],
  [
    'a start before birth',
    { from: '2020-04-30' },
    'from',
    'Choose a date from the birth date, May 1, 2020, on.',
  ],
  [
    'a note of 501 characters',
    { note: 'x'.repeat(501) },
    'note',
    'Keep the note to 500 characters or fewer.',
  ],
])('%s is rejected at its field', (_case, values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});
