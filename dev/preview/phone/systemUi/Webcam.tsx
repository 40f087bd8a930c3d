import { type ReactElement, type RefObject, useEffect } from 'react';
import { TEMPORARY_DIRECTORY } from '../../deviceApi';
import { device } from '../../deviceClient';

const JPEG_QUALITY = 0.8;

interface WebcamProps {
  readonly videoRef: RefObject<HTMLVideoElement | null>;
  readonly onError: (error: Error) => void;
}

/** Writes the current frame to a temporary JPEG and returns its path. */
export async function captureVideoFrame(
  video: HTMLVideoElement,
): Promise<string> {
  if (video.videoWidth === 0) {
    throw new Error('The webcam has no picture yet');
  }
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.jpg`;
  await device.writeBase64(path, dataUrl.slice(dataUrl.indexOf(',') + 1));
  return path;
}

export function Webcam({ videoRef, onError }: WebcamProps): ReactElement {
  useEffect(() => {
    const video = videoRef.current!;
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: { width: 1920 } })
      .then((stream) => (video.srcObject = stream), onError);
    return () => {
      void streamPromise.then((stream) =>
        stream?.getTracks().forEach((track) => track.stop()),
      );
    };
  }, [videoRef, onError]);

  return <video ref={videoRef} aria-label="Webcam picture" autoPlay muted />;
}
