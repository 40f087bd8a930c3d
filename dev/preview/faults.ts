import { getConditions, setConditions } from './conditions';
import type { Fault } from './PreviewControls';

export function injectFault(fault: Fault): void {
  setConditions({ pendingFaults: [...getConditions().pendingFaults, fault] });
}

/** Returns whether `fault` was pending, and removes one occurrence of it. */
export function consumeFault(fault: Fault): boolean {
  const { pendingFaults } = getConditions();
  const index = pendingFaults.indexOf(fault);
  if (index === -1) {
    return false;
  }
  setConditions({ pendingFaults: pendingFaults.toSpliced(index, 1) });
  return true;
}

export function throwPendingFault(fault: Fault): void {
  if (consumeFault(fault)) {
    throw new Error(`Injected fault: ${fault}`);
  }
}
