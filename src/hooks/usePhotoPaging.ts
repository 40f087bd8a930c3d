import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Photo } from '../models/photo';

interface PhotoPaging {
  /** Undefined only when `photos` is empty. */
  readonly photo: Photo | undefined;
  readonly index: number;
  readonly setIndex: (index: number) => void;
}

/**
 * The current page of a photo pager. When its photo is deleted the next one
 * takes its index, and when none is left the screen closes.
 */
export function usePhotoPaging(
  photos: readonly Photo[],
  initialPhotoId: string | undefined,
): PhotoPaging {
  const navigation = useNavigation();
  const [chosenIndex, setIndex] = useState(() =>
    photos.findIndex(({ id }) => id === initialPhotoId),
  );
  const index = Math.max(0, Math.min(chosenIndex, photos.length - 1));
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  return { photo: photos[index], index, setIndex };
}
