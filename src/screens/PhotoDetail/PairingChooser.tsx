import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, DIALOG_MARGIN, DIALOG_PADDING } from '../../components/Dialog';
import { PhotoGrid } from '../../components/PhotoGrid';
import type { Photo } from '../../models/photo';
import { ChooserActions } from './ChooserActions';

interface PairingChooserProps {
  readonly baselinePhotos: readonly Photo[];
  readonly selectedPhotoId: string | null;
  readonly onChoose: (baselinePhotoId: string | null) => void;
  readonly onClose: () => void;
}

export function PairingChooser({
  baselinePhotos,
  selectedPhotoId,
  onChoose,
  onClose,
}: PairingChooserProps): ReactElement {
  return (
    <Dialog
      title="Which earlier photo is the Before?"
      message={
        baselinePhotos.length === 0
          ? 'No earlier photos are available.'
          : undefined
      }
      onClose={onClose}
      list={
        <PhotoGrid
          photos={baselinePhotos}
          selectedPhotoId={selectedPhotoId}
          sideMargin={DIALOG_MARGIN + DIALOG_PADDING}
          onPressPhoto={({ id }) => onChoose(id)}
          style={styles.list}
          contentContainerStyle={styles.content}
        />
      }
      actions={
        <ChooserActions
          clearLabel="Clear pairing"
          hasSelection={selectedPhotoId !== null}
          onClear={() => onChoose(null)}
          onClose={onClose}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: DIALOG_PADDING },
});
