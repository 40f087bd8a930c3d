import type { ReactElement } from 'react';
import { getCameraSourceUrl } from '../../deviceClient';

const THUMBNAIL_LONG_EDGE_PIXELS = 160;

interface SourceStripProps {
  readonly sourceNames: readonly string[];
  readonly selectedIndex: number | null;
  readonly onSelect: (index: number) => void;
}

function centerElement(element: HTMLElement | null): void {
  // The dialog has no layout until the frame after it opens.
  requestAnimationFrame(() => element?.scrollIntoView({ inline: 'center' }));
}

/** Chooses what the camera points at. */
export function SourceStrip({
  sourceNames,
  selectedIndex,
  onSelect,
}: SourceStripProps): ReactElement {
  return (
    <div className="source-strip" role="group" aria-label="Subject">
      {sourceNames.map((name, index) => (
        <button
          key={name}
          ref={index === selectedIndex ? centerElement : null}
          aria-pressed={index === selectedIndex}
          onClick={() => onSelect(index)}
        >
          <img
            src={getCameraSourceUrl(name, THUMBNAIL_LONG_EDGE_PIXELS)}
            alt={name}
            loading="lazy"
          />
        </button>
      ))}
    </div>
  );
}
