import type {
  CameraPermission,
  CameraResult,
} from '../../src/services/DeviceServices';
import type { FakeDisk } from './FakeDisk';
import { createJpeg, type JpegOptions } from './fakeJpeg';

/** A result without a photo, the photo's properties, or its exact bytes. */
export type ScriptedShot =
  'cancelled' | 'denied' | 'unavailable' | JpegOptions | Buffer;

/** Confirms a new photo at once unless a different result is queued. */
export class FakeCamera {
  permission: CameraPermission | 'undetermined' = 'undetermined';
  /** The user's answer to the prompt, which the system shows only once. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  /** The number of photos taken, which also makes each of them distinct. */
  shotCount = 0;

  private readonly queuedShots: ScriptedShot[] = [];

  constructor(private readonly disk: FakeDisk) {}

  queueShot(shot: ScriptedShot): void {
    this.queuedShots.push(shot);
  }

  checkPermission(): CameraPermission {
    return this.permission === 'undetermined' ? 'denied' : this.permission;
  }

  requestPermission(): CameraPermission {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  takePhoto(): CameraResult {
    if (this.permission !== 'granted') {
      throw new Error(
        `takePhoto was called with permission ${this.permission}`,
      );
    }
    const shot = this.queuedShots.shift() ?? {};
    if (typeof shot === 'string') {
      return { status: shot };
    }
    const bytes = Buffer.isBuffer(shot) ? shot : this.createShot(shot);
    return {
      status: 'captured',
      filePath: this.disk.writeTemporaryFile('jpg', bytes),
    };
  }

  /** Returns a JPEG that differs from every earlier one. */
  createShot(options?: JpegOptions): Buffer {
    this.shotCount += 1;
    return createJpeg(this.shotCount, options);
  }
}
