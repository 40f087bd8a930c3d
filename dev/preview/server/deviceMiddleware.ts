import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Connect } from 'vite';
import type { CameraSources } from './cameraSources';
import type { Device } from './device';

/** `/device/<deviceId>/<resource>/<remainder>` */
const ROUTE_PATTERN = /^\/device\/([^/]+)\/(files|camera)\/(.+)$/;

function isCrossOrigin({ headers }: IncomingMessage): boolean {
  const { host, origin = `http://${host}` } = headers;
  const fetchSite = headers['sec-fetch-site'] ?? 'none';
  return (
    origin !== `http://${host}` ||
    (fetchSite !== 'same-origin' && fetchSite !== 'none')
  );
}

function sendBody(
  response: ServerResponse,
  contentType: string,
  body: Buffer,
): void {
  response.writeHead(200, { 'Content-Type': contentType }).end(body);
}

/** Serves each device's files and the camera's images. */
export function createDeviceMiddleware(
  getDevice: (deviceId: string) => Device,
  cameraSources: CameraSources,
): Connect.NextHandleFunction {
  return async (request, response, next) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const [, deviceId, resource, encodedName] =
      ROUTE_PATTERN.exec(url.pathname) ?? [];
    if (!deviceId || !encodedName) {
      next();
      return;
    }
    if (isCrossOrigin(request)) {
      response.writeHead(403).end('Cross-origin requests are refused');
      return;
    }

    try {
      const name = decodeURIComponent(encodedName);
      if (resource === 'files') {
        const type = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
        const diskPath = getDevice(deviceId).resolvePath(name);
        sendBody(response, type, await readFile(diskPath));
      } else {
        const longEdgePixels = Number(url.searchParams.get('longEdgePixels'));
        const jpeg = await cameraSources.encodeJpeg(name, longEdgePixels);
        sendBody(response, 'image/jpeg', jpeg);
      }
    } catch (error) {
      response
        .writeHead(404, { 'Content-Type': 'text/plain' })
        .end((error as Error).message);
    }
  };
}
