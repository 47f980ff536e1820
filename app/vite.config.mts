import {fileURLToPath} from 'node:url';
import tailwind from 'tailwindcss';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';
import {rnw} from 'vite-plugin-rnw';

function here(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

export default defineConfig({
  root: here('web'),
  base: '/app/',
  plugins: [
    rnw({jsxImportSource: 'nativewind'}),
    compression({include: /\.(js|css|ttf)$/}),
  ],
  resolve: {alias: {'@': here('src')}},
  css: {postcss: {plugins: [tailwind(here('tailwind.config.ts'))]}},
  build: {
    outDir: here('../dist/app'),
    emptyOutDir: true,
    rolldownOptions: {
      input: {app: here('web/index.html'), room: here('web/room/index.html')},
    },
    // All the screens past the first come in one piece, so that each opens offline.
    chunkSizeWarningLimit: 4000,
  },
  server: {
    proxy: {
      // The API and its socket own every path outside /app.
      '^/(?!app(/|\\?|$))': {
        target: process.env.API_URL ?? 'http://127.0.0.1:3000',
        ws: true,
      },
    },
  },
});
