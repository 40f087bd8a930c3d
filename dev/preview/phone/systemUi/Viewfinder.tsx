import { type ReactElement, useRef, useState } from 'react';
import { getConditions, setConditions } from '../../conditions';
import { MAX_LONG_EDGE_PIXELS } from '../../deviceApi';
import { device, getCameraSourceUrl, getFileUrl } from '../../deviceClient';
import { SourceStrip } from './SourceStrip';
import { SystemBars } from './SystemBars';
import { captureVideoFrame, Webcam } from './Webcam';

interface ViewfinderProps {
  readonly sourceNames: readonly string[];
  /** Receives the confirmed shot's path, or undefined on Cancel. */
  readonly onClose: (filePath: string | undefined) => void;
}

export function Viewfinder({
  sourceNames,
  onClose,
}: ViewfinderProps): ReactElement {
  const [sourceIndex, setSourceIndex] = useState(
    getConditions().cameraSourceIndex % sourceNames.length,
  );
  const [isWebcamOn, setIsWebcamOn] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [shotPath, setShotPath] = useState<string>();
  const [error, setError] = useState<Error>();
  const videoRef = useRef<HTMLVideoElement>(null);
  const sourceName = sourceNames[sourceIndex]!;

  function takeShot(): void {
    setIsCapturing(true);
    const capture = videoRef.current
      ? captureVideoFrame(videoRef.current)
      : device.captureCameraSource(sourceName, MAX_LONG_EDGE_PIXELS);
    void capture.then(setShotPath, setError).then(() => setIsCapturing(false));
  }

  function discardShot(path: string): void {
    setShotPath(undefined);
    void device.unlink(path);
  }

  function confirmShot(): void {
    setConditions({ cameraSourceIndex: sourceIndex + 1 });
    onClose(shotPath);
  }

  function selectSource(index: number): void {
    setSourceIndex(index);
    setIsWebcamOn(false);
    setError(undefined);
  }

  function toggleWebcam(): void {
    setIsWebcamOn(!isWebcamOn);
    setError(undefined);
  }

  if (shotPath) {
    return (
      <div className="viewfinder">
        <div className="picture">
          <img src={getFileUrl(shotPath)} alt="The shot" />
        </div>
        <div className="confirm-bar">
          <button onClick={() => discardShot(shotPath)}>Retake</button>
          <button onClick={confirmShot}>Use photo</button>
        </div>
        <SystemBars />
      </div>
    );
  }

  return (
    <div className="viewfinder">
      <div className="picture live">
        {isWebcamOn ? (
          <Webcam videoRef={videoRef} onError={setError} />
        ) : (
          <img
            src={getCameraSourceUrl(sourceName, MAX_LONG_EDGE_PIXELS)}
            alt="Viewfinder"
          />
        )}
        {error && <p role="alert">{error.message}</p>}
      </div>
      <SourceStrip
        sourceNames={sourceNames}
        selectedIndex={isWebcamOn ? null : sourceIndex}
        onSelect={selectSource}
      />
      <div className="shutter-bar">
        <button onClick={() => onClose(undefined)}>Cancel</button>
        <button
          className="shutter"
          aria-label="Shutter"
          disabled={isCapturing}
          onClick={takeShot}
        />
        <button aria-pressed={isWebcamOn} onClick={toggleWebcam}>
          Webcam
        </button>
      </div>
      <SystemBars />
    </div>
  );
}
