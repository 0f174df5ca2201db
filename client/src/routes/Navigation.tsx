import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactNode } from 'react';
import { useTheme } from '../providers/theme';
import { GuardedScreen } from './GuardedScreen';
import type { RootParams, Screens } from './params';

const Stack = createStackNavigator();

export function Navigation({
  linking,
  children,
}: {
  linking?: LinkingOptions<RootParams>;
  children: ReactNode;
}): ReactNode {
  const { scheme, colors } = useTheme();
  const { accent, canvas, ink, line } = colors;
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: accent, notification: accent, background: canvas, card: canvas, text: ink, border: line },
  };

  return (
    <NavigationContainer theme={theme} linking={linking}>
      {children}
    </NavigationContainer>
  );
}

/** Opens on the first of `screens`. Each screen draws its own header, through `Screen`. */
export function ScreenStack({ screens }: { screens: Partial<Screens<RootParams>> }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
