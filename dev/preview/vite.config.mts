import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const ROOT_DIRECTORY = import.meta.dirname;
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
// Libraries ship their browser implementations as .web files. The app itself has none.
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

export default defineConfig(({ command }) => ({
  root: ROOT_DIRECTORY,
  appType: 'mpa',
  clearScreen: false,
  plugins: [react()],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: (url) => url.replace('/api', ''),
      },
    },
  },
  build: {
    outDir: path.join(ROOT_DIRECTORY, '../../build/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map((page) => path.join(ROOT_DIRECTORY, page)),
    },
  },
}));
