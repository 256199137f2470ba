import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const root = join(import.meta.dirname, 'browser');
const pages = ['index.html', 'phone.html'];

// Libraries ship their browser halves as `.web.*` files. The app has none.
const sourceTypes = ['.mjs', '.js', '.ts', '.tsx'];
const extensions = [...sourceTypes.map(type => `.web${type}`), ...sourceTypes, '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** This file imports types as if they were values, which only Babel forgives. */
const expoTypeImports: Plugin = {
  name: 'expo-type-imports',
  enforce: 'pre',
  transform: {
    filter: { id: /expo-modules-core\/src\/ts-declarations\/global\.ts/ },
    handler: code => ({ code: code.replaceAll('import {', 'import type {'), map: null }),
  },
};

/** Without it, Reanimated's animations never move. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/mobile\/src\/.*\.tsx?$/,
      code: /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        cwd: import.meta.dirname,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig({
  root,
  base: '/dev/',
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react(), expoTypeImports, worklets],
  // Expo starts Metro's reloader in the page unless `__DEV__` is false.
  define: { global: 'globalThis', __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Without `jsnext:main`, which would give moment's locales a second copy of moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    entries: pages,
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [expoTypeImports] },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    // Lowering `light-dark()` would stop a dialog from choosing its own scheme.
    cssTarget: 'chrome123',
    rolldownOptions: {
      input: pages.map(page => join(root, page)),
      moduleTypes,
      checks: { eval: false, pluginTimings: false },
    },
  },
});
