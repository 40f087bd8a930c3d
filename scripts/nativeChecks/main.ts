/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatByteSize } from '../../src/utils/quantityFormat';
import { checkReleaseBundle } from './checkReleaseBundle';
import { runReactNative } from './runReactNative';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'asfound-native-'));
try {
  for (const platform of ['android', 'ios'] as const) {
    runReactNative('codegen', { platform, outputPath: outputDirectory });
    console.log(`${platform}: codegen passed`);
    const byteSize = checkReleaseBundle(platform, outputDirectory);
    console.log(
      `${platform}: release bundle compiled to ${formatByteSize(byteSize)} of bytecode`,
    );
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
