import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DependenciesContext } from './src/context/DependenciesContext';
import { PendingLinkProvider } from './src/context/PendingLinkProvider';
import { PreferencesProvider } from './src/context/PreferencesProvider';
import { SessionProvider } from './src/context/SessionProvider';
import { SignedInProviders } from './src/context/SignedInProviders';
import { useConnectivityTracking } from './src/context/useConnectivity';
import { useForegroundTracking } from './src/context/useForeground';
import type { Dependencies } from './src/device/dependencies';
import { RootNavigator } from './src/navigation/RootNavigator';
import { GradientViewContext } from './src/ui/Gradient';
import { ThemeProvider } from './src/ui/ThemeProvider';
import { StartupScreen } from './src/views/session/StartupScreen';

type Props = { dependencies: Dependencies };

export function App({ dependencies }: Props) {
  useConnectivityTracking(dependencies.networkMonitor);
  useForegroundTracking();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ThemeProvider>
          <DependenciesContext value={dependencies}>
            <GradientViewContext value={dependencies.GradientView}>
              <PreferencesProvider fallback={<StartupScreen />}>
                <PendingLinkProvider>
                  <SessionProvider>
                    <SignedInProviders>
                      <RootNavigator />
                    </SignedInProviders>
                  </SessionProvider>
                </PendingLinkProvider>
              </PreferencesProvider>
            </GradientViewContext>
          </DependenciesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
