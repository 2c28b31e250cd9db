import fc from 'fast-check';
import { format } from 'node:util';
import { Dimensions } from 'react-native';

fc.configureGlobal({ seed: 20270110 });

// The preset's default has a fontScale of 2, which selects the large-text layouts.
const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });

// React reports warnings here. A test that expects one replaces this with a spy.
console.error = (...args) => {
  throw new Error(`Unexpected console.error: ${format(...args)}`);
};
