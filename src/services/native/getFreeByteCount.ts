import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { getFreeDiskStorage } from 'react-native-device-info';

/**
 * Returns the lower valid reading, because each library can overstate. On
 * Android, `getFSInfo` counts reserved blocks and `getFreeDiskStorage` adds the
 * system partition.
 */
export async function getFreeByteCount(): Promise<number | null> {
  const [fileSystemInfo, diskStorage] = await Promise.allSettled([
    getFSInfo(),
    getFreeDiskStorage(),
  ]);
  const byteCounts: number[] = [];
  if (fileSystemInfo.status === 'fulfilled') {
    byteCounts.push(fileSystemInfo.value.freeSpace);
  }
  // `getFreeDiskStorage` reports an error as -1 on Android and as 0 on iOS.
  if (diskStorage.status === 'fulfilled' && diskStorage.value > 0) {
    byteCounts.push(diskStorage.value);
  }
  return byteCounts.length > 0 ? Math.min(...byteCounts) : null;
}
