import type { ResizedCopyCache } from '../images/ResizedCopyCache';
import type { DeviceServices } from '../services/DeviceServices';
import type { ReportProgress } from './reportTypes';

export interface ReportServices extends Pick<
  DeviceServices,
  'fileSystem' | 'pdfRenderer' | 'locale'
> {
  readonly resizedCopies: ResizedCopyCache;
}

/** What each long step of `writeReport` needs. */
export interface ReportJob extends ReportServices {
  readonly signal: AbortSignal;
  onProgress(progress: ReportProgress): void;
}
