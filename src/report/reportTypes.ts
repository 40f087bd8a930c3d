import type { Inspection } from '../models/inspection';
import type { Photo } from '../models/photo';

export interface InspectionWithPhotos {
  readonly inspection: Inspection;
  /** In capture sequence. Lacks any record that could not be read. */
  readonly photos: readonly Photo[];
}

export interface ReportSource extends InspectionWithPhotos {
  /** The earlier inspection of a follow-up, if it still exists. */
  readonly baseline: InspectionWithPhotos | null;
}

/** A page after the cover. */
export interface ReportPage {
  readonly photo: Photo;
  /** Set on a page of the paired layout that shows Before and After. */
  readonly baselinePhoto: Photo | null;
}

export interface ReportPreview {
  readonly pages: readonly ReportPage[];
  readonly skippedPhotoCount: number;
  readonly estimatedByteSize: number;
  /** True if the email size is selected and the smallest copies exceed it. */
  readonly isTooLargeForEmail: boolean;
}

export interface ReportProgress {
  readonly phase: 'preparing' | 'rendering' | 'embedding';
  /** From 1 to `photoCount`. */
  readonly photoNumber: number;
  readonly photoCount: number;
}
