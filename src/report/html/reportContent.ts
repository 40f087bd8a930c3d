import type { Photo } from '../../models/photo';
import type { ReportOptions } from '../../models/report';
import type { Timestamp } from '../../models/timestamp';
import type { Rectangle } from '../layout/pageGeometry';
import type { Paper } from '../layout/paper';
import type { ReportPage, ReportSource } from '../reportTypes';
import type { Markup } from './markup';

/** Everything that the text of a report depends on. */
export interface ReportContent {
  readonly source: ReportSource;
  readonly options: ReportOptions;
  readonly pages: readonly ReportPage[];
  /** The photos whose file no longer matches the SHA-256 of its record. */
  readonly changedPhotos: ReadonlySet<Photo>;
  readonly paper: Paper;
  readonly showOffset: boolean;
  readonly generatedAt: Timestamp;
}

/** The area that the text of a page leaves free for `photo`. */
export interface PhotoFrame {
  readonly photo: Photo;
  readonly frame: Rectangle;
}

export interface PageBody {
  readonly body: Markup;
  readonly frames: readonly PhotoFrame[];
}
