import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getConditions } from '../conditions';
import { consumeFault, injectFault } from '../faults';
import type { Fault } from '../PreviewControls';

const FAULT_LABELS: readonly [Fault, string][] = [
  ['storageWrite', 'Record write'],
  ['fileWrite', 'File write'],
  ['pdfRender', 'PDF render'],
  ['pdfRenderHang', 'PDF render (hangs)'],
  ['share', 'Share or print'],
];

function toggleFault(fault: Fault): void {
  if (!consumeFault(fault)) {
    injectFault(fault);
  }
}

/** A button stays pressed until its fault has occurred. */
export const FaultControls = observer((): ReactElement => (
  <section>
    <h2>Fail the next</h2>
    <div className="buttons">
      {FAULT_LABELS.map(([fault, label]) => (
        <button
          key={fault}
          aria-pressed={getConditions().pendingFaults.includes(fault)}
          onClick={() => toggleFault(fault)}
        >
          {label}
        </button>
      ))}
    </div>
  </section>
));
