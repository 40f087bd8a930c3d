import { type ReactElement, useRef, useState } from 'react';
import { ActionControls } from './ActionControls';
import { Choice } from './Choice';
import { ClockControls } from './ClockControls';
import { ConditionControls } from './ConditionControls';
import { FaultControls } from './FaultControls';

const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
] as const;

interface FramePageProps {
  readonly chromiumError: string | null;
}

/**
 * The app runs in an iframe, so that its modals and window dimensions are
 * those of the phone and not of the browser window.
 */
export function FramePage({ chromiumError }: FramePageProps): ReactElement {
  const [screenSize, setScreenSize] = useState<{
    width: number;
    height: number;
  }>(SCREEN_SIZES[1]);
  const iframeRef = useRef<HTMLIFrameElement>(null);

  return (
    <>
      <div className="phone">
        <iframe
          ref={iframeRef}
          title="Asfound"
          src="/phone.html"
          allow="camera"
          style={screenSize}
        />
      </div>
      <aside>
        <h1>Asfound preview</h1>
        <p>
          The real app on a simulated phone. These controls are not part of it.
        </p>
        {chromiumError && (
          <p role="alert">Reports cannot be generated. {chromiumError}</p>
        )}
        <ActionControls
          getPhoneWindow={() => iframeRef.current!.contentWindow!}
        />
        <section>
          <h2>Phone</h2>
          <Choice
            label="Width"
            options={SCREEN_SIZES.map((size) => [`${size.width}`, size])}
            value={screenSize}
            onChange={setScreenSize}
          />
          <ConditionControls />
          <ClockControls />
        </section>
        <FaultControls />
      </aside>
    </>
  );
}
