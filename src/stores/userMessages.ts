import { MAX_PHOTO_COUNT } from '../models/inspection';

export const userMessages = {
  saveFailed: "Couldn't save, try again",
  readFailed: "Some saved data couldn't be read. Nothing was deleted.",
  inspectionDeleted: 'This inspection has been deleted',
  inspectionFinalized: 'This inspection is finalized, so its photos are locked',
  photoLimitReached: `This inspection is full at ${MAX_PHOTO_COUNT} photos`,
  cameraFailed: "Couldn't take the photo, try again",
  openSettingsFailed: "Couldn't open your phone's settings",
  noPhotos: 'Add at least one photo first',
  allFilesMissing: 'Every photo file is missing, so no report was created',
  reportFailed: "Couldn't create report, try again",
  fileMissing: 'File missing',
  shareFailed: "Couldn't share, try again",
  printFailed: "Couldn't print, try again",
} as const;
