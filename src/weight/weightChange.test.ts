import { createLargeChangeConfirmation, describeWeightChange } from './weightChange';

const ADULT = { name: 'Miso', lifeStage: 'adult' };

test.each([4.4, 3.6])('exactly 10%% from 4.0 to %d kg needs no confirmation', (weightKg) => {
  expect(createLargeChangeConfirmation(ADULT, 4, weightKg, 'kg')).toBeNull();
});

test.each([4.401, 3.599])('one gram past 10%%, to %d kg, needs a confirmation', (weightKg) => {
  expect(createLargeChangeConfirmation(ADULT, 4, weightKg, 'kg')).not.toBeNull();
});

test('the confirmation for a kitten that gains says that fast growth is normal', () => {
  const { message } = createLargeChangeConfirmation({ name: 'Pixel', lifeStage: 'kitten' }, 1, 1.2, 'kg');
  expect(message).toContain('Fast growth is normal');
});

test('4.04 to 3.96 kg reads "Down 80 g"', () => {
  const previous = { date: '2027-01-03', weightKg: 4.04 };
  expect(describeWeightChange(previous, 3.96, 'kg', '2027-01-10')).toBe('Down 80 g since Jan 3');
});
