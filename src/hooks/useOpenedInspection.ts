import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Inspection } from '../models/inspection';
import type { Photo } from '../models/photo';
import type { StackNavigation } from '../navigation/routes';
import { useAppStores } from './useAppStores';

export interface OpenedInspection {
  readonly inspection: Inspection;
  readonly photos: readonly Photo[];
  /** The earlier inspection of a follow-up, unless it has been deleted. */
  readonly baseline: Inspection | undefined;
  readonly baselinePhotos: readonly Photo[];
}

/**
 * Loads an inspection's photos and its baseline's, for an `observer` screen.
 * Returns null while they load. Leaves the screen if the inspection is deleted.
 */
export function useOpenedInspection(
  inspectionId: string,
): OpenedInspection | null {
  const { inspections, photos } = useAppStores();
  const navigation = useNavigation<StackNavigation>();
  const inspection = inspections.findInspection(inspectionId);
  const baseline = inspections.findInspection(
    inspection?.baselineInspectionId ?? null,
  );
  const isDeleted = inspection === undefined;
  const baselineId = baseline?.id;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.popToTop();
        return;
      }
      void photos.loadPhotos(inspectionId);
      if (baselineId) {
        void photos.loadPhotos(baselineId);
      }
    }, [baselineId, inspectionId, isDeleted, navigation, photos]),
  );

  const isLoading = [inspection, baseline].some(
    (record) => record && photos.getLoadStatus(record.id) === 'unloaded',
  );
  if (!inspection || isLoading) {
    return null;
  }
  return {
    inspection,
    photos: photos.getPhotos(inspectionId),
    baseline,
    baselinePhotos: baseline ? photos.getPhotos(baseline.id) : [],
  };
}
