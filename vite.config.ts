import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const OUT = 'dist/web';
const plain = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [...plain.map((extension) => `.web${extension}`), ...plain, '.json'];

/** Without this, rows reorder but do not follow the pointer, and nothing reports it. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isOurs = /\/src\/.*\.tsx?$/.test(filename) && !filename.includes('node_modules');
    if (!isOurs || !/'worklet'|react-native-reanimated/.test(source)) return;
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code;
  },
};

const offlineAndCompressed: Plugin = {
  name: 'offline-and-compressed',
  writeBundle() {
    const assets = readdirSync(`${OUT}/assets`).map((name) => `assets/${name}`);
    const build = {
      name: createHash('sha256')
        .update(assets.join())
        .update(readFileSync(`${OUT}/index.html`))
        .digest('hex'),
      files: ['', ...assets].map((file) => `/app/${file}`),
    };
    const worker = readFileSync('web/serviceWorker.js', 'utf8');
    writeFileSync(`${OUT}/service-worker.js`, `const BUILD = ${JSON.stringify(build)};\n${worker}`);

    for (const file of assets.filter((name) => /\.(js|css|wasm)$/.test(name))) {
      const content = readFileSync(`${OUT}/${file}`);

      writeFileSync(`${OUT}/${file}.gz`, gzipSync(content, { level: 9 }));
      writeFileSync(`${OUT}/${file}.br`, brotliCompressSync(content));
    }
  },
};

export default defineConfig({
  root: 'web',
  base: '/app/',
  plugins: [worklets, react(), offlineAndCompressed],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  build: {
    outDir: `../${OUT}`,
    emptyOutDir: true,
    license: { fileName: 'licences.txt' },
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
  },
});
