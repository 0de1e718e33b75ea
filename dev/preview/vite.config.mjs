import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mjs';

// Libraries ship their browser code in .web.* files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  server: address,
  preview: address,
  build: {
    // The build serves only tests, whose stack traces must be readable.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
  worker: {
    format: 'es',
    rolldownOptions: { external: [/opsqlite-web-wasm-asset/] },
  },
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createWorkletsPlugin()],
    },
  },
}));
