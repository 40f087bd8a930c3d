import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const PROJECT_DIRECTORY = resolve(__dirname, '../../..');
const CONFIG_PATH = resolve(__dirname, '../vite.config.mts');
const VITE_PATH = join(
  dirname(require.resolve('vite/package.json')),
  'bin/vite.js',
);

export interface PreviewServerOptions {
  /** Replaces the drawn scenes. Defaults to `SAMPLE_PHOTO_DIRECTORY`. */
  readonly samplePhotoDirectory?: string;
}

export interface PreviewServer {
  /** For example `http://127.0.0.1:41234`. */
  readonly origin: string;
  readonly dataDirectory: string;
  /** Stops the server and deletes `dataDirectory`. */
  close(): Promise<void>;
}

async function readOrigin(output: Readable): Promise<string> {
  for await (const line of createInterface({ input: output })) {
    const [origin] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (origin) {
      return origin;
    }
  }
  throw new Error('Vite exited before it printed its address');
}

/**
 * Starts the preview on a free loopback port with empty data. Vite runs in a
 * child process, because Jest cannot import it.
 */
export async function startPreviewServer({
  samplePhotoDirectory = process.env.SAMPLE_PHOTO_DIRECTORY,
}: PreviewServerOptions = {}): Promise<PreviewServer> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'asfound-preview-'));
  // Vite locks its cache, so a server beside `npm run dev` needs its own.
  const cacheDirectory = await mkdtemp(
    join(PROJECT_DIRECTORY, 'node_modules/.vite-'),
  );
  const vite = spawn(
    process.execPath,
    [VITE_PATH, '--config', CONFIG_PATH, '--port', '0'],
    {
      cwd: PROJECT_DIRECTORY,
      // Vite exits when its standard input closes, so keep that open.
      stdio: ['pipe', 'pipe', 'inherit'],
      env: {
        ...process.env,
        FORCE_COLOR: undefined,
        NO_COLOR: '1',
        NODE_ENV: 'development',
        PREVIEW_CACHE_DIRECTORY: cacheDirectory,
        PREVIEW_DATA_DIRECTORY: dataDirectory,
        PREVIEW_WATCH: 'false',
        SAMPLE_PHOTO_DIRECTORY: samplePhotoDirectory,
      },
    },
  );
  const exit = once(vite, 'exit');
  const origin = await readOrigin(vite.stdout);
  vite.stdout.resume();

  return {
    origin,
    dataDirectory,
    async close() {
      vite.kill();
      await exit;
      for (const directory of [dataDirectory, cacheDirectory]) {
        await rm(directory, { recursive: true, force: true });
      }
    },
  };
}
