import type { Scenario } from '../ScreenshotSession';
import { VEHICLE_TITLE } from './sampleTitles';

const REPORT_CARD = /^Report of /;

export const REPORT_SCENARIOS: readonly Scenario[] = [
  {
    name: 'report',
    hasSampleData: true,
    async run(session) {
      const { controls } = session.phone;
      await session.openInspection(VEHICLE_TITLE);
      await session.pressControl('Generate report');
      await session.waitForText('7 pages');
      await session.saveScreenshots('report-ready');
      await controls.injectFault('pdfRender');
      await session.pressControl('Generate');
      await session.waitForText("Couldn't create report, try again");
      await session.saveScreenshots('report-failed');
      await controls.setConditions({ freeByteCount: 1000 });
      await session.pressControl('Generate');
      await session.waitForText(/^Not enough space/);
      await session.saveScreenshots('report-no-space');
      await controls.setConditions({
        freeByteCount: null,
        fileDelayMilliseconds: 700,
      });
      await session.pressControl('Generate');
      await session.waitForText(/^Adding photo/);
      await session.saveScreenshots('report-generating');
      await controls.setConditions({ fileDelayMilliseconds: 0 });
      await session.phone.saveSharedFile();
      await session.saveScreenshots('report-saved');

      await session.pressControl('View reports');
      await session.saveScreenshots('reports-list');
      await session.pressControl(REPORT_CARD);
      await session.saveScreenshots('reports-actions');
      await session.pressControl('Delete');
      await session.saveScreenshots('reports-delete');
      await session.pressControl('Cancel');
      await controls.injectFault('share');
      await session.pressControl(REPORT_CARD);
      await session.pressControl('Print');
      await session.saveScreenshots('reports-print-failed');
    },
  },
  {
    name: 'report-missing-files',
    hasSampleData: true,
    async run(session) {
      await session.phone.controls.removeReportFile();
      await session.phone.controls.removePhotoFile();
      await session.phone.relaunch();
      await session.pressControl('Reports');
      await session.saveScreenshots('reports-file-missing');
      await session.pressControl(REPORT_CARD);
      await session.saveScreenshots('reports-file-missing-dialog');
      await session.pressControl('Cancel');
      await session.pressControl('Inspections');
      await session.openInspection(VEHICLE_TITLE);
      await session.pressControl('Generate report');
      await session.saveScreenshots('report-files-missing');
    },
  },
];
