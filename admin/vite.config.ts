import {defineConfig} from 'vite';

export default defineConfig({
  base: '/backoffice/',
  publicDir: '../app/web/public',
  build: {
    outDir: '../dist/backoffice',
    emptyOutDir: true,
    chunkSizeWarningLimit: 700,
  },
});
