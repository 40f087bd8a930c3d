import { toByteArray } from 'base64-js';
import pLimit, { type LimitFunction } from 'p-limit';
import { deleteIfExists } from '../../persistence/fileOperations';
import type {
  DeviceServices,
  FileSystem,
  PdfRenderer,
  RenderRequest,
} from '../../services/DeviceServices';
import { rejectOnCancel, throwIfCancelled } from '../cancellation';

/** Twice Android's own timeout, so only a render that is stuck reaches it. */
export const RENDER_TIMEOUT_MILLISECONDS = 60_000;

const renderQueues = new WeakMap<PdfRenderer, LimitFunction>();

/**
 * Returns the bytes of the rendered PDF. A native render cannot be stopped, so
 * after a cancellation it keeps its turn in the queue until it settles or times
 * out, and its file is deleted whenever it arrives.
 */
export function renderTextPdf(
  {
    fileSystem,
    pdfRenderer,
  }: Pick<DeviceServices, 'fileSystem' | 'pdfRenderer'>,
  request: RenderRequest,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const enqueue = renderQueues.get(pdfRenderer) ?? pLimit(1);
  renderQueues.set(pdfRenderer, enqueue);
  const result = enqueue(() => {
    throwIfCancelled(signal);
    return rejectOnTimeout(
      pdfRenderer
        .renderPdf(request)
        .then((path) => readAndDeleteFile(fileSystem, path)),
    );
  });
  return rejectOnCancel(result, signal);
}

async function readAndDeleteFile(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  try {
    const byteSize = await fileSystem.getByteSize(path);
    if (byteSize === 0) {
      throw new Error(`The renderer wrote an empty file: ${path}`);
    }
    return toByteArray(await fileSystem.readBase64(path, 0, byteSize));
  } finally {
    await deleteIfExists(fileSystem, path);
  }
}

function rejectOnTimeout<T>(render: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `renderPdf did not settle within ${RENDER_TIMEOUT_MILLISECONDS} ms`,
          ),
        ),
      RENDER_TIMEOUT_MILLISECONDS,
    );
    void render.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
