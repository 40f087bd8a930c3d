import type { ReactElement } from 'react';
import { getConditions, setConditions } from '../../conditions';
import { SystemBars } from './SystemBars';

interface SystemSettingsProps {
  readonly onClose: () => void;
}

export function SystemSettings({ onClose }: SystemSettingsProps): ReactElement {
  return (
    <div className="system-settings">
      <button onClick={() => onClose()}>Back to Asfound</button>
      <h1>Settings</h1>
      <h2>Allow Asfound to access</h2>
      <label>
        Camera
        <input
          type="checkbox"
          role="switch"
          defaultChecked={getConditions().cameraAccess === 'granted'}
          onChange={({ target }) =>
            setConditions({
              cameraAccess: target.checked ? 'granted' : 'denied',
            })
          }
        />
      </label>
      <SystemBars />
    </div>
  );
}
