import type { Sharing } from '../../../src/services/DeviceServices';
import { device } from '../deviceClient';
import { FileSheet } from './systemUi/FileSheet';
import { presentDialog } from './systemUi/presentDialog';

async function presentFileSheet(title: string, path: string): Promise<void> {
  const byteSize = await device.getByteSize(path);
  await presentDialog<void>(`${title} sheet`, (close) => (
    <FileSheet title={title} path={path} byteSize={byteSize} onClose={close} />
  ));
}

export const sharing: Sharing = {
  shareFile: (path) => presentFileSheet('Share', path),
  printFile: (path) => presentFileSheet('Print', path),
};
