import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

/**
 * Runs the worklets Babel plugin, as Metro does. Without it, Reanimated cannot
 * find the shared values that an animated style or a gesture depends on.
 */
export function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [WORKLET_LIBRARY_PATTERN, APP_SOURCE_PATTERN],
        code: /worklet|reanimated|gesture-handler/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
