import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { PreviewControls } from '../PreviewControls';
import type { PreviewServer } from './previewServer';

/** The first launch waits for Vite to bundle the dependencies. */
const LAUNCH_TIMEOUT_MILLISECONDS = 120_000;

export type RemoteControls = {
  [Name in keyof PreviewControls]: (
    ...parameters: Parameters<PreviewControls[Name]>
  ) => Promise<Awaited<ReturnType<PreviewControls[Name]>>>;
};

export interface SharedFile {
  readonly fileName: string;
  /** The download, which is deleted when the phone closes. */
  readonly path: string;
}

export interface PhoneOptions extends BrowserContextOptions {
  /** Starts with a copy of this phone's data, which is faster than seeding. */
  readonly copyDataFrom?: PhoneDriver;
}

export interface PhoneDriver {
  readonly page: Page;
  /** Holds `documents`, `cache`, `temporary` and `storage.json`. */
  readonly deviceDirectory: string;
  readonly controls: RemoteControls;
  /** Every `console.error` and uncaught exception since the first launch. */
  readonly consoleErrors: readonly string[];
  /** Reloads the page and waits until the splash screen is gone. */
  relaunch(): Promise<void>;
  /**
   * Completes a capture that the app has started: allows the camera if asked,
   * selects `sourceName` if given, presses the shutter and confirms.
   */
  takeShot(sourceName?: string): Promise<void>;
  /** Waits for the share or print sheet and presses Save. */
  saveSharedFile(): Promise<SharedFile>;
  close(): Promise<void>;
}

function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: string) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          `window.previewControls.${name}(...${JSON.stringify(parameters)})`,
        ),
  });
}

async function takeShot(page: Page, sourceName?: string): Promise<void> {
  const prompt = page.getByRole('dialog', { name: 'Camera permission' });
  const camera = page.getByRole('dialog', { name: 'Camera', exact: true });
  await prompt.or(camera).first().waitFor();
  if (await prompt.isVisible()) {
    await prompt.getByRole('button', { name: 'Allow', exact: true }).click();
  }
  if (sourceName) {
    await camera.getByRole('button', { name: sourceName }).click();
  }
  await camera.getByRole('button', { name: 'Shutter' }).click();
  await camera.getByRole('button', { name: 'Use photo' }).click();
}

async function saveSharedFile(page: Page): Promise<SharedFile> {
  const sheet = page.getByRole('dialog', { name: /^(Share|Print) sheet$/ });
  await sheet.waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('link', { name: 'Save' }).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    path: await download.path(),
  };
}

/** Opens the phone page in a new context, which is a fresh install. */
export async function openPhone(
  browser: Browser,
  { origin, dataDirectory }: PreviewServer,
  { copyDataFrom, ...contextOptions }: PhoneOptions = {},
): Promise<PhoneDriver> {
  const deviceId = randomUUID();
  const deviceDirectory = join(dataDirectory, deviceId);
  if (copyDataFrom) {
    await cp(copyDataFrom.deviceDirectory, deviceDirectory, {
      recursive: true,
    });
  }
  const localStorage = [{ name: 'deviceId', value: deviceId }];
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
  });
  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(String(error.stack)));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  async function relaunch(): Promise<void> {
    const timeout = LAUNCH_TIMEOUT_MILLISECONDS;
    await page.goto(`${origin}/phone.html`, { timeout });
    try {
      await page.locator('#splash').waitFor({ state: 'detached' });
    } catch (cause) {
      const details = consoleErrors.join('\n');
      throw new Error(`The app did not launch.\n${details}`, { cause });
    }
  }

  await relaunch();
  return {
    page,
    deviceDirectory,
    controls: createRemoteControls(page),
    consoleErrors,
    relaunch,
    takeShot: (sourceName) => takeShot(page, sourceName),
    saveSharedFile: () => saveSharedFile(page),
    close: () => page.close(),
  };
}
