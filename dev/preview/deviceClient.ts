import {
  DEVICE_CALL_EVENT,
  type DeviceApi,
  type DeviceCall,
  type DeviceResponse,
} from './deviceApi';

// A new browser profile gets a new id, and with it a fresh install.
const deviceId = localStorage.getItem('deviceId') ?? crypto.randomUUID();
localStorage.setItem('deviceId', deviceId);

const deviceUrl = `/device/${deviceId}`;

const socket = import.meta.hot!;
const responseHandlers = new Map<number, (response: DeviceResponse) => void>();
let nextCallId = 0;

socket.on(DEVICE_CALL_EVENT, (response: DeviceResponse) => {
  responseHandlers.get(response.callId)?.(response);
  responseHandlers.delete(response.callId);
});

function callMethod(
  methodName: keyof DeviceApi,
  parameters: unknown[],
): Promise<unknown> {
  const callId = nextCallId++;
  const call: DeviceCall = { callId, deviceId, methodName, parameters };
  return new Promise((resolve, reject) => {
    responseHandlers.set(callId, ({ result, errorMessage }) =>
      errorMessage === undefined
        ? resolve(result)
        : reject(new Error(errorMessage)),
    );
    socket.send(DEVICE_CALL_EVENT, call);
  });
}

/** Forwards every method call to this browser's device on the server. */
export const device = new Proxy({} as DeviceApi, {
  get:
    (_target, methodName: keyof DeviceApi) =>
    (...parameters: unknown[]) =>
      callMethod(methodName, parameters),
});

export function getFileUrl(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${deviceUrl}/files${encodedPath}`;
}

export function getCameraSourceUrl(
  sourceName: string,
  longEdgePixels: number,
): string {
  const encodedName = encodeURIComponent(sourceName);
  return `${deviceUrl}/camera/${encodedName}?longEdgePixels=${longEdgePixels}`;
}
