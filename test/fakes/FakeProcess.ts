import type { CallName, DeviceCall } from './deviceCalls';
import type { FakeDevice } from './FakeDevice';

/** The calls that leave part of their effect behind when they are cut short. */
const NON_ATOMIC_CALLS: readonly CallName[] = [
  'fileSystem.appendBase64',
  'fileSystem.copyFile',
  'fileSystem.deleteTemporaryFiles',
  'fileSystem.unlink',
  'fileSystem.writeBase64',
  'imageResizer.resizeImage',
  'pdfRenderer.renderPdf',
];

const NON_REENTRANT_CALLS: readonly CallName[] = [
  'camera.takePhoto',
  'pdfRenderer.renderPdf',
];

/** One run of the app. Once it is killed, no call takes effect or settles. */
export class FakeProcess {
  isAlive = true;
  /** Resolves when the process is killed. */
  readonly killed: Promise<void>;

  private resolveKilled!: () => void;
  private readonly activeCallNames = new Set<CallName>();

  constructor(private readonly device: FakeDevice) {
    this.killed = new Promise((resolve) => {
      this.resolveKilled = resolve;
    });
  }

  kill(): void {
    this.isAlive = false;
    this.resolveKilled();
  }

  /** Turns `operation` into a native call that is logged and can be faulted. */
  createCall<Args extends unknown[], Result>(
    name: CallName,
    operation: (...args: Args) => Result | Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      if (
        NON_REENTRANT_CALLS.includes(name) &&
        this.activeCallNames.has(name)
      ) {
        throw new Error(`${name} was called while another call was pending`);
      }
      this.activeCallNames.add(name);
      try {
        return await this.runCall({ name, args }, async () =>
          operation(...args),
        );
      } finally {
        this.activeCallNames.delete(name);
        await this.hangIfKilled();
      }
    };
  }

  private async runCall<Result>(
    call: DeviceCall,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (!this.isAlive) {
      return hang();
    }
    const { calls, clock, disk, faults } = this.device;
    calls.push(call);
    const fault = faults.takeFault(call);
    // A native call never takes effect in the caller's own turn.
    await (fault?.kind === 'hold' ? fault.waitForRelease() : undefined);
    if (!this.isAlive) {
      return hang();
    }
    clock.advanceSeconds(this.device.secondsPerCall);
    if (!fault || fault.kind === 'hold') {
      return operation();
    }

    if (fault.kind === 'kill') {
      this.kill();
    }
    if (NON_ATOMIC_CALLS.includes(call.name)) {
      await disk.runInterrupted(operation);
    }
    throw new Error(`Injected failure of ${call.name}`);
  }

  private hangIfKilled(): Promise<never> | undefined {
    return this.isAlive ? undefined : hang();
  }
}

function hang(): Promise<never> {
  return new Promise(() => {});
}
