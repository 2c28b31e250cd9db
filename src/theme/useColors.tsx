import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

const ColorsContext = createContext(LIGHT_COLORS);

/** Follows the system's colour scheme with one subscription for the whole app. */
export function ColorsProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
