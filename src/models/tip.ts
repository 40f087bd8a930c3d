import type { InspectionType } from './inspection';

export interface Tip {
  /** Stored with photos, so it never changes. */
  readonly id: string;
  readonly inspectionType: Exclude<InspectionType, 'general'>;
  readonly area: string;
  readonly text: string;
  readonly hint: string;
  /** Position in the walking order of its inspection type, from 1. */
  readonly order: number;
}
