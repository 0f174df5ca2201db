import './locales';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/feedback/ToastHost';
import { useAppliedLanguage, useAppliedScheme, useStartedServices } from './hooks/startup';
import type { Ports } from './ports';
import { PortsContext } from './providers/ports';
import { ServerDataProvider } from './providers/ServerDataProvider';
import { ThemeRoot } from './providers/theme';
import { Routes } from './routes/Routes';

export function App({ ports }: { ports: Ports }): ReactNode {
  const isStarted = useStartedServices(ports);
  const scheme = useAppliedScheme();
  useAppliedLanguage();

  // The splash screen stays up until something is drawn.
  if (!isStarted) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PortsContext value={ports}>
            <ServerDataProvider>
              <ThemeRoot scheme={scheme}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <Routes />
                <ToastHost />
              </ThemeRoot>
            </ServerDataProvider>
          </PortsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
