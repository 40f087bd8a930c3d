import { nativeSharing } from '../../../src/services/native/nativeSharing';
import { getLastShare, RNPrint, RNShare } from '../support/documentModules';

const REPORT_PATH = '/reports/1/büro-🚗_20270314-1042.pdf';

test('shareFile sends a percent-encoded URI and the MIME type', async () => {
  await nativeSharing.shareFile(REPORT_PATH, 'application/pdf');

  expect(getLastShare()).toEqual({
    uri: 'file:///reports/1/b%C3%BCro-%F0%9F%9A%97_20270314-1042.pdf',
    type: 'application/pdf',
  });
});

test('shareFile resolves when the user cancels', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(
    nativeSharing.shareFile(REPORT_PATH, 'application/pdf'),
  ).resolves.toBeUndefined();
});

test('shareFile rejects when the share sheet fails', async () => {
  RNShare.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(
    nativeSharing.shareFile(REPORT_PATH, 'application/pdf'),
  ).rejects.toThrow('not_available');
});

test('printFile sends the plain path and the job name', async () => {
  await nativeSharing.printFile(REPORT_PATH, 'Office');

  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: REPORT_PATH,
    jobName: 'Office',
  });
});
