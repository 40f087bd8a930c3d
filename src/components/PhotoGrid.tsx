import type { ReactElement } from 'react';
import {
  FlatList,
  type FlatListProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import type { Photo } from '../models/photo';
import { space } from '../theme/metrics';
import { PhotoCell } from './PhotoCell';

const CELL_GAP = space.xs;

interface PhotoGridProps extends Pick<
  FlatListProps<Photo>,
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'contentContainerStyle'
  | 'onScroll'
  | 'style'
> {
  readonly photos: readonly Photo[];
  readonly selectedPhotoId?: string | null;
  /** The distance from each edge of the window to the cells. */
  readonly sideMargin: number;
  readonly onPressPhoto: (photo: Photo) => void;
}

/** A virtualized grid that mounts only the cells near the screen. */
export function PhotoGrid({
  photos,
  selectedPhotoId,
  sideMargin,
  onPressPhoto,
  ...listProps
}: PhotoGridProps): ReactElement {
  const gridWidth = useWindowDimensions().width - 2 * sideMargin;
  const columnCount = useIsNarrow() ? 2 : 3;
  const cellSize = (gridWidth - (columnCount - 1) * CELL_GAP) / columnCount;
  return (
    <FlatList
      {...listProps}
      // FlatList cannot change its column count without being remounted.
      key={columnCount}
      data={photos}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      // Android would otherwise detach the header, and any dialog inside it.
      removeClippedSubviews={false}
      columnWrapperStyle={styles.row}
      renderItem={({ item }) => (
        <PhotoCell
          photo={item}
          size={cellSize}
          isSelected={item.id === selectedPhotoId}
          onPress={onPressPhoto}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: CELL_GAP, paddingBottom: CELL_GAP },
});
