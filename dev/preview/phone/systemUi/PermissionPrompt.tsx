import type { ReactElement } from 'react';

interface PermissionPromptProps {
  readonly onAnswer: (isAllowed: boolean) => void;
}

export function PermissionPrompt({
  onAnswer,
}: PermissionPromptProps): ReactElement {
  return (
    <div className="scrim">
      <div className="permission-prompt">
        <h1>“Asfound” would like to access the camera</h1>
        <p>
          Asfound takes each photo itself so that it can record the time. Your
          photos stay on this device.
        </p>
        <div>
          <button onClick={() => onAnswer(false)}>Don’t allow</button>
          <button onClick={() => onAnswer(true)}>Allow</button>
        </div>
      </div>
    </div>
  );
}
