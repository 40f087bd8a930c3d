import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { ToastTimer } from '../components/ToastTimer';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { useAppStores } from '../hooks/useAppStores';
import { CaptureDialogs } from '../screens/Capture/CaptureDialogs';
import { SplashScreen } from '../screens/Launch/SplashScreen';
import { UpdateRequiredScreen } from '../screens/Launch/UpdateRequiredScreen';
import { StackNavigator } from './StackNavigator';

/** Shows the splash until the data is loaded, and refreshes on each resume. */
export const LaunchGate = observer(function LaunchGate(): ReactElement {
  const { launch, capture, photoFiles } = useAppStores();
  const { isLoaded } = launch;

  useEffect(() => {
    void (isLoaded ? launch.hideSplashScreen() : launch.launchApp());
  }, [isLoaded, launch]);

  useAppStateListener((isActive) => {
    if (isActive && isLoaded) {
      void launch.reloadUnreadableData();
      void capture.recheckPermission();
      photoFiles.invalidate();
    }
  });

  if (!isLoaded) {
    return <SplashScreen />;
  }
  if (launch.isUpdateRequired) {
    return <UpdateRequiredScreen />;
  }
  return (
    <>
      <StackNavigator />
      <CaptureDialogs />
      <ToastTimer />
    </>
  );
});
