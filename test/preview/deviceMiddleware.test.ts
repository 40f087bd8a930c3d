import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createCameraSources } from '../../dev/preview/server/cameraSources';
import { createDevice } from '../../dev/preview/server/device';
import { createDeviceMiddleware } from '../../dev/preview/server/deviceMiddleware';
import { setUpTemporaryDirectory } from './temporaryDirectory';

const directory = setUpTemporaryDirectory();
let server: Server;

beforeEach(async () => {
  const sources = createCameraSources(directory.path, directory.path);
  const device = createDevice(join(directory.path, 'device'), sources);
  await device.api.writeBase64('/documents/report.pdf', btoa('inside'));
  writeFileSync(join(directory.path, 'outside.pdf'), 'outside');

  const middleware = createDeviceMiddleware(() => device, sources);
  server = createServer((request, response) =>
    middleware(request, response, () => response.end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function fetchFile(path: string, headers = {}) {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}/device/id/files/${path}`, { headers });
}

test("serves a file from the device's directory", async () => {
  const response = await fetchFile('documents/report.pdf');

  expect(await response.text()).toBe('inside');
});

test("refuses a path outside the device's directory", async () => {
  const response = await fetchFile('..%2Foutside.pdf');

  expect(await response.text()).toMatch("outside the device's directory");
});

test.each([{ Origin: 'null' }, { 'Sec-Fetch-Site': 'cross-site' }])(
  'refuses a request with the header %j',
  async (headers) => {
    const response = await fetchFile('documents/report.pdf', headers);

    expect(response.status).toBe(403);
  },
);
