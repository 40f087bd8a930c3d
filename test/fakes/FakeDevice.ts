import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type {
  DeviceServices,
  RenderRequest,
  SharedMimeType,
} from '../../src/services/DeviceServices';
import {
  type CallName,
  type CallPredicate,
  createCallPredicate,
  type DeviceCall,
} from './deviceCalls';
import { FakeCamera } from './FakeCamera';
import { FakeClock } from './FakeClock';
import { FakeDisk } from './FakeDisk';
import { FakeProcess } from './FakeProcess';
import { createFakeServices } from './fakeServices';
import { FaultPlan } from './FaultPlan';

interface ExportedFile {
  readonly path: string;
  readonly bytes: Buffer;
}

/** A phone in memory. Its state outlives each launch of the app. */
export class FakeDevice {
  readonly storedValues = new Map<string, string>();
  readonly disk = new FakeDisk();
  readonly clock = new FakeClock();
  readonly camera = new FakeCamera(this.disk);
  readonly faults = new FaultPlan();
  countryCode = 'US';
  /** How far the clock advances during each asynchronous call. */
  secondsPerCall = 0;

  /** Every asynchronous call of every launch, in the order it was made. */
  readonly calls: DeviceCall[] = [];
  readonly loggedErrors: unknown[] = [];
  readonly renderRequests: RenderRequest[] = [];
  readonly sharedFiles: (ExportedFile & { mimeType: SharedMimeType })[] = [];
  readonly printedFiles: (ExportedFile & { jobName: string })[] = [];

  private appProcess = new FakeProcess(this);

  get isAppRunning(): boolean {
    return this.appProcess.isAlive;
  }

  /** Kills the running app and returns the services for its next run. */
  launch(): DeviceServices {
    this.kill();
    this.appProcess = new FakeProcess(this);
    return createFakeServices(this, this.appProcess);
  }

  kill(): void {
    this.appProcess.kill();
  }

  /** Resolves with the result of `action`, or undefined if the app dies. */
  runUntilKilled<Result>(action: Promise<Result>): Promise<Result | undefined> {
    return Promise.race([action, this.appProcess.killed.then(() => undefined)]);
  }

  /** Lets background work, such as resizing, finish. Ignores Jest's timers. */
  async waitUntilIdle(): Promise<void> {
    let callCount: number;
    do {
      callCount = this.calls.length;
      await waitForImmediate();
    } while (this.calls.length > callCount);
  }

  countCalls(selector: CallName | CallPredicate): number {
    return this.calls.filter(createCallPredicate(selector)).length;
  }

  /** Returns the absolute path of a photo's original or a report's PDF. */
  getFilePath({ fileUri }: { readonly fileUri: string }): string {
    return `${this.disk.documentsDirectory}/${fileUri}`;
  }

  /** Returns another device with the same keys, files and time. */
  clone(): FakeDevice {
    const device = new FakeDevice();
    this.storedValues.forEach((value, key) =>
      device.storedValues.set(key, value),
    );
    device.disk.copyFrom(this.disk);
    Object.assign(device.clock, this.clock);
    device.camera.shotCount = this.camera.shotCount;
    return device;
  }
}
