import { resolve } from 'node:path';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { defineConfig } from 'vite';

// Vite expects a config to import only what Node can load unaided. These
// modules share code with Jest, so they are CommonJS TypeScript.
const { createDevicePlugin }: typeof import('./server/devicePlugin') =
  requireTypeScript('./server/devicePlugin', import.meta.url);
const { createWorkletsPlugin }: typeof import('./server/workletsPlugin') =
  requireTypeScript('./server/workletsPlugin', import.meta.url);

const previewDirectory = import.meta.dirname;
const projectDirectory = resolve(previewDirectory, '../..');

/** React Native libraries publish their browser code in `.web.*` files. */
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'].flatMap(
  (extension) => [`.web${extension}`, extension],
);

export default defineConfig({
  root: previewDirectory,
  cacheDir:
    process.env.PREVIEW_CACHE_DIRECTORY ??
    resolve(projectDirectory, 'node_modules/.vite'),
  appType: 'mpa',
  publicDir: false,
  clearScreen: false,
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    cors: false,
    // A reload caused by an edit would interrupt a Playwright script.
    watch: process.env.PREVIEW_WATCH === 'false' ? null : {},
  },
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      transform: { jsx: { runtime: 'automatic' } },
      plugins: [createWorkletsPlugin()],
    },
  },
  plugins: [
    { ...createWorkletsPlugin(), enforce: 'pre' },
    createDevicePlugin({
      dataDirectory:
        process.env.PREVIEW_DATA_DIRECTORY ??
        resolve(projectDirectory, '.preview-data'),
      cameraSourceDirectory:
        process.env.SAMPLE_PHOTO_DIRECTORY ||
        resolve(previewDirectory, 'scenes'),
      cameraCacheDirectory: resolve(
        projectDirectory,
        'node_modules/.cache/camera',
      ),
    }),
  ],
});
