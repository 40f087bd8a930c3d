import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createChromiumPdfRenderer } from '../node/chromiumPdfRenderer';
import {
  createDiskFileSystem,
  getTemporaryDirectory,
} from '../node/diskFileSystem';
import { createMemoryStorage } from '../node/memoryStorage';
import { createSharpImageResizer } from '../node/sharpImageResizer';
import type { Backends } from './ScriptedApp';

export interface NodeBackends extends Backends {
  readonly rootDirectory: string;
  /** Closes Chromium and deletes `rootDirectory`. */
  dispose(): Promise<void>;
}

/** Creates the Node stand-ins over a new temporary directory. */
export async function createNodeBackends(): Promise<NodeBackends> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'asfound-'));
  const temporaryDirectory = getTemporaryDirectory(rootDirectory);
  const pdfRenderer = createChromiumPdfRenderer(temporaryDirectory);
  return {
    rootDirectory,
    fileSystem: createDiskFileSystem(rootDirectory),
    imageResizer: createSharpImageResizer(temporaryDirectory),
    pdfRenderer,
    storage: createMemoryStorage(),
    async dispose() {
      await pdfRenderer.close();
      await rm(rootDirectory, { recursive: true });
    },
  };
}
