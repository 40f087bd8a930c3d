import type {
  Camera,
  CameraPermission,
  CameraResult,
} from '../../../src/services/DeviceServices';
import { getConditions, setConditions } from '../conditions';
import { device } from '../deviceClient';
import { PermissionPrompt } from './systemUi/PermissionPrompt';
import { presentDialog } from './systemUi/presentDialog';
import { SystemSettings } from './systemUi/SystemSettings';
import { Viewfinder } from './systemUi/Viewfinder';

async function checkPermission(): Promise<CameraPermission> {
  const { cameraAccess } = getConditions();
  return cameraAccess === 'prompt' ? 'denied' : cameraAccess;
}

export const camera: Camera = {
  checkPermission,

  async requestPermission() {
    if (getConditions().cameraAccess === 'prompt') {
      const isAllowed = await presentDialog<boolean>(
        'Camera permission',
        (close) => <PermissionPrompt onAnswer={close} />,
      );
      setConditions({ cameraAccess: isAllowed ? 'granted' : 'denied' });
    }
    return checkPermission();
  },

  // As on a phone, this resolves when Settings opens, not when it closes.
  async openSettings() {
    void presentDialog<void>('System settings', (close) => (
      <SystemSettings onClose={close} />
    )).then(() => {
      // react-native-web turns this into an `active` AppState event.
      document.dispatchEvent(new Event('visibilitychange'));
    });
  },

  async takePhoto(): Promise<CameraResult> {
    const permission = await checkPermission();
    if (permission !== 'granted') {
      return { status: permission };
    }
    const sourceNames = await device.listCameraSources();
    const filePath = await presentDialog<string | undefined>(
      'Camera',
      (close) => <Viewfinder sourceNames={sourceNames} onClose={close} />,
    );
    return filePath
      ? { status: 'captured', filePath }
      : { status: 'cancelled' };
  },
};
