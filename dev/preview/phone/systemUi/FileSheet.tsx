import type { ReactElement } from 'react';
import { formatByteSize } from '../../../../src/utils/quantityFormat';
import { getFileUrl } from '../../deviceClient';

interface FileSheetProps {
  readonly title: string;
  readonly path: string;
  readonly byteSize: number;
  readonly onClose: () => void;
}

/** Stands in for the share sheet and the print panel. */
export function FileSheet({
  title,
  path,
  byteSize,
  onClose,
}: FileSheetProps): ReactElement {
  const url = getFileUrl(path);
  const fileName = path.slice(path.lastIndexOf('/') + 1);

  // A link must still be in the document when the browser follows it.
  function closeAfterNavigation(): void {
    setTimeout(onClose);
  }

  return (
    <div className="scrim">
      <div className="file-sheet">
        <header>
          {fileName.endsWith('.pdf') ? (
            <span className="file-icon">PDF</span>
          ) : (
            <img className="file-icon" src={url} alt="" />
          )}
          <div>
            <h1>{fileName}</h1>
            <p>
              {title} · {formatByteSize(byteSize)}
            </p>
          </div>
        </header>
        <div className="action-group">
          <a href={url} target="_blank" onClick={closeAfterNavigation}>
            Open
          </a>
          <a href={url} download={fileName} onClick={closeAfterNavigation}>
            Save
          </a>
        </div>
        <div className="action-group">
          <button onClick={() => onClose()}>Cancel</button>
        </div>
      </div>
    </div>
  );
}
