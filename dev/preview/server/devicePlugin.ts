import { resolve } from 'node:path';
import type { Plugin } from 'vite';
import {
  DEVICE_CALL_EVENT,
  type DeviceCall,
  type DeviceResponse,
} from '../deviceApi';
import { createCameraSources } from './cameraSources';
import { createDevice, type Device, getChromiumError } from './device';
import { createDeviceMiddleware } from './deviceMiddleware';

const DEVICE_ID_PATTERN = /^[0-9a-f-]{36}$/;

export interface DevicePluginOptions {
  /** Holds one subdirectory for each device id. */
  readonly dataDirectory: string;
  readonly cameraSourceDirectory: string;
  readonly cameraCacheDirectory: string;
}

/** Gives the browser access to the Node stand-ins. */
export function createDevicePlugin({
  dataDirectory,
  cameraSourceDirectory,
  cameraCacheDirectory,
}: DevicePluginOptions): Plugin {
  const cameraSources = createCameraSources(
    cameraSourceDirectory,
    cameraCacheDirectory,
  );
  const devices = new Map<string, Device>();

  function getDevice(deviceId: string): Device {
    if (!DEVICE_ID_PATTERN.test(deviceId)) {
      throw new Error(`deviceId is not a UUID: ${deviceId}`);
    }
    const device =
      devices.get(deviceId) ??
      createDevice(resolve(dataDirectory, deviceId), cameraSources);
    devices.set(deviceId, device);
    return device;
  }

  async function runCall({
    callId,
    deviceId,
    methodName,
    parameters,
  }: DeviceCall): Promise<DeviceResponse> {
    try {
      const { api } = getDevice(deviceId);
      return {
        callId,
        result: await Reflect.apply(api[methodName], api, parameters),
      };
    } catch (error) {
      return { callId, errorMessage: (error as Error).message };
    }
  }

  return {
    name: 'device',

    async configureServer(server) {
      if ((await cameraSources.listNames()).length === 0) {
        throw new Error(
          `SAMPLE_PHOTO_DIRECTORY has no JPEG, PNG, WebP or SVG file: ${cameraSourceDirectory}`,
        );
      }
      const chromiumError = getChromiumError();
      if (chromiumError) {
        server.config.logger.warn(`Reports will fail. ${chromiumError}`);
      }
      server.ws.on(DEVICE_CALL_EVENT, async (call: DeviceCall, client) =>
        client.send(DEVICE_CALL_EVENT, await runCall(call)),
      );
      server.middlewares.use(createDeviceMiddleware(getDevice, cameraSources));
    },

    async closeBundle() {
      await Promise.all([...devices.values()].map((device) => device.close()));
    },
  };
}
