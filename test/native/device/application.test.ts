import { nativeApplication } from '../../../src/services/native/nativeApplication';
import { takeConsoleOutput } from '../../support/failOnConsoleOutput';

const error = new Error('Invalid title: 14 Maple Street');

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('logError writes to the console in a debug build', () => {
  nativeApplication.logError(error);

  expect(takeConsoleOutput()).toContain(error.message);
});

test('logError writes nothing in a release build', () => {
  globalThis.__DEV__ = false;

  nativeApplication.logError(error);

  expect(takeConsoleOutput()).toBe('');
});

test("getVersion returns the native project's version", () => {
  expect(nativeApplication.getVersion()).toBe('1.0.0');
});
