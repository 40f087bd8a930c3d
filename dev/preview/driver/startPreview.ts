import type { Browser } from 'playwright-core';
import { launchChromium } from '../../node/chromium';
import { openPhone, type PhoneDriver, type PhoneOptions } from './phoneDriver';
import {
  type PreviewServer,
  type PreviewServerOptions,
  startPreviewServer,
} from './previewServer';

export interface Preview extends PreviewServer {
  readonly browser: Browser;
  /** Opens a fresh install, 390 by 844 points unless `options` differ. */
  openPhone(options?: PhoneOptions): Promise<PhoneDriver>;
}

/** Starts a preview server and a headless browser for a Playwright script. */
export async function startPreview(
  serverOptions?: PreviewServerOptions,
): Promise<Preview> {
  const browser = await launchChromium();
  const server = await startPreviewServer(serverOptions).catch(
    async (error: unknown) => {
      await browser.close();
      throw error;
    },
  );
  return {
    ...server,
    browser,
    openPhone: (options) => openPhone(browser, server, options),
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
