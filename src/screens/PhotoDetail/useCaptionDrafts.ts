import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useAppStores } from '../../hooks/useAppStores';
import type { Photo } from '../../models/photo';

export interface CaptionDrafts {
  readonly hasDrafts: boolean;
  readonly getCaption: (photo: Photo) => string;
  readonly setCaption: (photo: Photo, caption: string) => void;
  /** Resolves to false if any draft failed to save. */
  readonly saveDrafts: () => Promise<boolean>;
}

/** Holds typed captions until they are saved, across page turns too. */
export function useCaptionDrafts(inspectionId: string): CaptionDrafts {
  const navigation = useNavigation();
  const { photos } = useAppStores();
  const [drafts, setDrafts] = useState<ReadonlyMap<string, string>>(new Map());

  async function saveDraft(id: string, caption: string): Promise<boolean> {
    const isSaved = await photos.annotatePhoto(
      { id, inspectionId },
      { caption },
    );
    if (isSaved) {
      // A draft that the user changed during the write stays.
      setDrafts(
        (current) =>
          new Map(
            [...current].filter(
              ([photoId, text]) => photoId !== id || text !== caption,
            ),
          ),
      );
    }
    return isSaved;
  }

  async function saveDrafts(): Promise<boolean> {
    const results = await Promise.all(
      [...drafts].map(([id, caption]) => saveDraft(id, caption)),
    );
    return results.every(Boolean);
  }

  const handleScreenBlur = useEffectEvent(() => {
    Keyboard.dismiss();
    void saveDrafts();
  });
  useEffect(
    () => navigation.addListener('blur', () => handleScreenBlur()),
    [navigation],
  );

  useAppStateListener((isActive) => {
    if (!isActive) {
      void saveDrafts();
    }
  });

  return {
    hasDrafts: drafts.size > 0,
    getCaption: ({ id, caption }) => drafts.get(id) ?? caption ?? '',
    setCaption: ({ id }, caption) =>
      setDrafts((current) => new Map(current).set(id, caption)),
    saveDrafts,
  };
}
