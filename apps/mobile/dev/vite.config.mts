import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);

/** Libraries ship their browser implementations as `.web.*` files. */
const extensions = ['.mjs', '.js', '.tsx', '.ts', '.jsx']
  .map((extension) => `.web${extension}`)
  .concat('.mjs', '.js', '.tsx', '.ts', '.jsx', '.json');

/** Runs the Babel plugin that records each worklet's closure, as Metro does for the phone. */
function transformWorklets(include: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: include, code: /react-native-(reanimated|gesture-handler)|worklet/ },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

/** One directory per port, so that Playwright can run beside `npm run dev`. */
const workingDirectory = fileURLToPath(new URL(`../node_modules/.vite/${port}`, import.meta.url));

/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: `${workingDirectory}/cache`,
  clearScreen: false,
  plugins: [transformWorklets(/\/apps\/mobile\/src\/.*\.tsx?$/), react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.API_URL': JSON.stringify(process.env.API_URL ?? ''),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { host: 'localhost', port, strictPort: true },
  // Playwright tests a build, which loads faster and never reloads itself after going offline.
  build: {
    outDir: `${workingDirectory}/dist`,
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  preview: { port },
}));
