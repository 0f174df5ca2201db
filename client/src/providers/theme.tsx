import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, type Colors, type Scheme } from '../theme/colors';

const SchemeContext = createContext<Scheme>('light');

function variablesOf(colors: Colors): Record<string, string> {
  return vars(Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value])));
}

const VARIABLES = { light: variablesOf(COLORS.light), dark: variablesOf(COLORS.dark) };

/** Gives the colour classes their values. Nest one to keep a screen dark in both themes. */
export function ThemeRoot({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

/** For the few props that take a raw colour and no class. */
export function useTheme(): { scheme: Scheme; colors: Colors } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS[scheme] };
}
