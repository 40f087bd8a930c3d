import { randomBytes } from 'node:crypto';

export const RNBootSplash = {
  getConstants: () => ({ darkModeEnabled: false }),
  hide: jest.fn(async (_fade: boolean) => true),
};

export const RNDeviceInfo = {
  appVersion: '1.0.0',
  getFreeDiskStorage: jest.fn(async () => 9e9),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const RNGetRandomValues = {
  getRandomBase64: jest.fn((byteCount: number) =>
    randomBytes(byteCount).toString('base64'),
  ),
};

export const RNLocalize = {
  getCountry: () => 'DE',
  getTimeZone: jest.fn(() => 'Europe/Berlin'),
};

export const RNPermissions = {
  check: jest.fn(async (_permission: string) => 'granted'),
  request: jest.fn(async (_permission: string) => 'granted'),
};
