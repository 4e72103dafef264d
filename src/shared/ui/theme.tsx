import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { palettes, type Palette, type Scheme } from '../config/tokens';

export const SchemeContext = createContext<Scheme>('light');

const variablesOf = (palette: Palette): ViewProps['style'] =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, value]) => [`--${name}`, value])
    )
  );

const variables = {
  light: variablesOf(palettes.light),
  dark: variablesOf(palettes.dark),
};

/** For the few props that take a colour rather than a class. */
export function usePalette(): Palette {
  return palettes[useContext(SchemeContext)];
}

/** Gives colour classes their values. A modal is a new root and needs its own. */
export function ThemeRoot(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={variables[useContext(SchemeContext)]} />;
}
