import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';

export default defineConfig({
  base: '/backoffice/',
  publicDir: '../app/web/public',
  plugins: [compression({include: /\.(js|css|ttf)$/})],
  build: {
    outDir: '../dist/backoffice',
    emptyOutDir: true,
    chunkSizeWarningLimit: 700,
  },
});
