import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppStoresContext } from './hooks/useAppStores';
import { LaunchGate } from './navigation/LaunchGate';
import { CrashBoundary } from './screens/Launch/CrashBoundary';
import type { DeviceServices } from './services/DeviceServices';
import { type AppStores, createStores } from './stores/createStores';

const storesByServices = new WeakMap<DeviceServices, AppStores>();

/**
 * Android can recreate the activity, and so remount `App`, while a capture is
 * under way. A second set of stores would overwrite the first one's writes.
 */
function getStores(services: DeviceServices): AppStores {
  const stores = storesByServices.get(services) ?? createStores(services);
  storesByServices.set(services, stores);
  return stores;
}

export function App({
  services,
}: {
  readonly services: DeviceServices;
}): ReactElement {
  const stores = getStores(services);
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <AppStoresContext value={stores}>
          <CrashBoundary launch={stores.launch}>
            <LaunchGate />
          </CrashBoundary>
        </AppStoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
