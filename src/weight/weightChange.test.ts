import { createLargeChangeConfirmation, describeWeightChange } from './weightChange';

const ADULT = { name: 'Miso', lifeStage: 'adult' };
const KITTEN = { name: 'Pixel', lifeStage: 'kitten' };

function createConfirmation(cat, referenceKg, weightKg, position = 'previous') {
  return createLargeChangeConfirmation(cat, { weightKg: referenceKg, position }, weightKg, 'kg');
}

test.each([4.4, 3.6])('exactly 10%% from 4.0 to %d kg needs no confirmation', (weightKg) => {
  expect(createConfirmation(ADULT, 4, weightKg)).toBeNull();
});

test.each([4.401, 3.599])('one gram past 10%%, to %d kg, needs a confirmation', (weightKg) => {
  expect(createConfirmation(ADULT, 4, weightKg)).not.toBeNull();
});

test('the confirmation for a kitten that gains says that fast growth is normal', () => {
  const { message } = createConfirmation(KITTEN, 1, 1.2);
  expect(message).toContain('Fast growth is normal');
});

test('a kitten that was lighter before its next weigh-in has grown', () => {
  expect(createConfirmation(KITTEN, 1.2, 1, 'next').message).toContain('Fast growth is normal');
});

test('the confirmation shows both weights as they were typed', () => {
  expect(createConfirmation(KITTEN, 0.35, 0.42)).toMatchObject({
    title: 'Save 0.42 kg?',
    message: expect.stringContaining('20% more than Pixel’s previous weigh-in of 0.35 kg'),
  });
});

test('4.04 to 3.96 kg reads "Down 80 g"', () => {
  const previous = { date: '2027-01-03', weightKg: 4.04 };
  expect(describeWeightChange(previous, 3.96, 'kg', '2027-01-10')).toBe('Down 80 g since Jan 3');
});
