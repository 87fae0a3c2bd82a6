import { fileURLToPath } from 'node:url';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const at = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: at('.'),
  clearScreen: false,
  css: { postcss: { plugins: [tailwind(at('../../tailwind.config.js'))] } },
  optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'] },
  plugins: [
    rnw({
      jsxRuntime: 'automatic',
      jsxImportSource: 'nativewind',
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  server: {
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORT ?? 4000}`,
        rewrite: path => path.slice('/api'.length),
      },
    },
  },
  build: {
    reportCompressedSize: false,
    rolldownOptions: { input: [at('index.html'), at('app.html')] },
  },
});
