export class NoReadablePhotosError extends Error {
  constructor() {
    super('The inspection has no photo with a readable file');
    this.name = 'NoReadablePhotosError';
  }
}

export class InsufficientSpaceError extends Error {
  /** The free space that the report needs in total. */
  readonly requiredByteCount: number;

  constructor(requiredByteCount: number) {
    super(`The report needs ${requiredByteCount} bytes of free space`);
    this.name = 'InsufficientSpaceError';
    this.requiredByteCount = requiredByteCount;
  }
}

export class ReportCancelledError extends Error {
  constructor() {
    super('Report generation was cancelled');
    this.name = 'ReportCancelledError';
  }
}
