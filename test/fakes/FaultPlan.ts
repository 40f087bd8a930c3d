import {
  type CallPredicate,
  type CallSelector,
  createCallPredicate,
  type DeviceCall,
} from './deviceCalls';

export type Fault =
  | { readonly kind: 'failure' | 'kill' }
  | {
      readonly kind: 'hold';
      /** Resolves when the call may take effect. */
      readonly waitForRelease: () => Promise<void>;
    };

export interface HeldCall {
  /** Resolves when the app has made the call. */
  readonly started: Promise<void>;
  /** Lets the call take effect and settle. */
  release(): void;
}

interface Rule {
  readonly isMatch: CallPredicate;
  readonly fault: Fault;
  readonly isPersistent: boolean;
}

/** Faults to inject into later calls. They stay armed across launches. */
export class FaultPlan {
  private readonly rules = new Set<Rule>();

  /** The first selected call rejects. A write or deletion stops halfway. */
  failCall(selector: CallSelector): void {
    this.addRule(selector, { kind: 'failure' });
  }

  /** Every selected call rejects until `clear` is called. */
  failEveryCall(selector: CallSelector): void {
    this.addRule(selector, { kind: 'failure' }, true);
  }

  /** The process dies in the first selected call, halfway through a write. */
  killAtCall(selector: CallSelector): void {
    this.addRule(selector, { kind: 'kill' });
  }

  /** The first selected call stays pending until it is released. */
  holdCall(selector: CallSelector): HeldCall {
    const start = createSignal();
    const release = createSignal();
    this.addRule(selector, {
      kind: 'hold',
      waitForRelease: () => {
        start.resolve();
        return release.promise;
      },
    });
    return { started: start.promise, release: release.resolve };
  }

  clear(): void {
    this.rules.clear();
  }

  /** Returns the fault for `call`, and disarms it unless it is persistent. */
  takeFault(call: DeviceCall): Fault | undefined {
    // Every predicate runs, because an index selector counts the calls.
    const [rule] = [...this.rules].filter(({ isMatch }) => isMatch(call));
    if (rule && !rule.isPersistent) {
      this.rules.delete(rule);
    }
    return rule?.fault;
  }

  private addRule(
    selector: CallSelector,
    fault: Fault,
    isPersistent = false,
  ): void {
    const isMatch = createCallPredicate(selector);
    this.rules.add({ isMatch, fault, isPersistent });
  }
}

function createSignal(): { promise: Promise<void>; resolve: () => void } {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
