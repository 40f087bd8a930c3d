import { type ReactElement, useState } from 'react';
import type { PreviewControls } from '../PreviewControls';

type Action = (controls: PreviewControls) => Promise<void>;

const ACTION_GROUPS: Record<string, Record<string, Action>> = {
  Data: {
    'Load sample data': (controls) => controls.loadSampleData(),
    'Add 200 inspections': (controls) => controls.seedInspections(200),
    'Add 300 photos': (controls) => controls.seedPhotos(300),
    Relaunch: () => Promise.resolve(),
    Reset: (controls) => controls.reset(),
  },
  'Damage the data': {
    'Remove last photo’s file': (controls) => controls.removePhotoFile(),
    'Alter last photo’s file': (controls) => controls.alterPhotoFile(),
    'Remove last report’s file': (controls) => controls.removeReportFile(),
    'Clear cache': (controls) => controls.clearCache(),
    'Corrupt inspections': (controls) => controls.corruptInspections(),
  },
};

interface ActionControlsProps {
  readonly getPhoneWindow: () => Window;
}

/** Every action ends with a relaunch, so that the app reads the result. */
export function ActionControls({
  getPhoneWindow,
}: ActionControlsProps): ReactElement {
  const [runningLabel, setRunningLabel] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runAction(label: string, action: Action): Promise<void> {
    const phoneWindow = getPhoneWindow();
    setRunningLabel(label);
    setErrorMessage(undefined);
    // The app's stale stores must not write while the action does.
    phoneWindow.document.body.inert = true;
    try {
      await action(phoneWindow.previewControls);
    } catch (error) {
      setErrorMessage((error as Error).message);
    }
    phoneWindow.location.reload();
    setRunningLabel(undefined);
  }

  return (
    <>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      {Object.entries(ACTION_GROUPS).map(([heading, actions]) => (
        <section key={heading}>
          <h2>{heading}</h2>
          <div className="buttons">
            {Object.entries(actions).map(([label, action]) => (
              <button
                key={label}
                aria-busy={label === runningLabel}
                disabled={runningLabel !== undefined}
                onClick={() => runAction(label, action)}
              >
                {label}
              </button>
            ))}
          </div>
        </section>
      ))}
    </>
  );
}
