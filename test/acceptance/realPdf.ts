import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createChromiumPdfRenderer } from '../../dev/node/chromiumPdfRenderer';
import type {
  DeviceServices,
  RenderRequest,
} from '../../src/services/DeviceServices';
import type { FakeDevice } from '../fakes/FakeDevice';
import { readPdf } from '../support/readPdf';
import { installFakeTimers, runUntilIdle } from '../support/renderApp';

/** Runs work outside the app, with real timers and a temporary directory. */
async function runOnHost<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  jest.useRealTimers();
  const directory = await mkdtemp(join(tmpdir(), 'asfound-acceptance-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
    installFakeTimers();
  }
}

function renderWithChromium(request: RenderRequest): Promise<Buffer> {
  return runOnHost(async (directory) => {
    const renderer = createChromiumPdfRenderer(directory);
    try {
      return await readFile(await renderer.renderPdf(request));
    } finally {
      await renderer.close();
    }
  });
}

/** The app's render stays pending until `finishRender` has run Chromium. */
export function setUpChromiumRenderer(device: FakeDevice): {
  services: DeviceServices;
  finishRender: () => Promise<void>;
} {
  let pending: { request: RenderRequest; resolve: (path: string) => void };
  const renderPdf = (request: RenderRequest): Promise<string> =>
    new Promise((resolve) => {
      pending = { request, resolve };
    });
  return {
    services: { ...device.launch(), pdfRenderer: { renderPdf } },
    async finishRender() {
      const bytes = await renderWithChromium(pending.request);
      const path = device.disk.writeTemporaryFile('pdf', bytes);
      await runUntilIdle(() => pending.resolve(path));
    },
  };
}

export function readSharedPdf(device: FakeDevice): ReturnType<typeof readPdf> {
  return runOnHost(async (directory) => {
    const path = join(directory, 'report.pdf');
    await writeFile(path, device.sharedFiles.at(-1)!.bytes);
    return readPdf(path);
  });
}
