import { render, screen } from '@testing-library/react-native';

import { CatMark } from './CatMark';
import { Illustration } from './Illustration';

const NAMES = [
  'welcome',
  'weight',
  'meals',
  'search',
  'bcs',
  'report',
  'premium',
  'camera',
  'backup',
  'error',
];

test.each(NAMES)('hides the %s illustration from screen readers', (name) => {
  render(<Illustration name={name} />);

  expect(screen.toJSON().props['aria-hidden']).toBe(true);
});

test('hides the cat mark from screen readers', () => {
  render(<CatMark size={24} color="black" backgroundColor="white" />);

  expect(screen.toJSON().props['aria-hidden']).toBe(true);
});
