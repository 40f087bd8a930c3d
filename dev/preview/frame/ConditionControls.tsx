import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getConditions, setConditions } from '../conditions';
import type { Conditions } from '../PreviewControls';
import { Choice } from './Choice';

interface ConditionChoiceProps<Name extends keyof Conditions> {
  readonly label: string;
  readonly name: Name;
  readonly options: Readonly<Record<string, Conditions[Name]>>;
}

const ConditionChoice = observer(
  <Name extends keyof Conditions>({
    label,
    name,
    options,
  }: ConditionChoiceProps<Name>): ReactElement => (
    <Choice
      label={label}
      options={Object.entries(options)}
      value={getConditions()[name]}
      onChange={(value) => setConditions({ [name]: value })}
    />
  ),
);

export function ConditionControls(): ReactElement {
  return (
    <>
      <ConditionChoice
        label="Appearance"
        name="colorScheme"
        options={{ System: 'system', Light: 'light', Dark: 'dark' }}
      />
      <ConditionChoice
        label="Text (relaunch)"
        name="fontScale"
        options={{ '100%': 1, '200%': 2 }}
      />
      <ConditionChoice
        label="Camera"
        name="cameraAccess"
        options={{
          Ask: 'prompt',
          Allowed: 'granted',
          Denied: 'denied',
          Unavailable: 'unavailable',
        }}
      />
      <ConditionChoice
        label="Free space"
        name="freeByteCount"
        options={{ Actual: null, '30 MB': 30_000_000, '100 KB': 100_000 }}
      />
      <ConditionChoice
        label="File work"
        name="fileDelayMilliseconds"
        options={{ Normal: 0, Slow: 400 }}
      />
      <ConditionChoice
        label="Paper"
        name="countryCode"
        options={{ Letter: 'US', A4: 'DE' }}
      />
    </>
  );
}
