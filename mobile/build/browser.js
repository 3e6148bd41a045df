import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { expoExport } from './expoExport.js';

/** A service worker keeps the app's own files, so that a browser opens it with no network. It never keeps API replies. */
async function addServiceWorker() {
  await writeFile(
    'dist/keep-offline.js',
    "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));\n",
  );
  const page = await readFile('dist/index.html', 'utf8');
  await writeFile(
    'dist/index.html',
    page.replace('</body>', '<script src="/keep-offline.js" defer></script></body>'),
  );
  const { warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*.{html,js,css,ttf,ico}'],
    globIgnores: [],
    swDest: 'dist/sw.js',
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

async function compress(file) {
  const bytes = await readFile(`dist/${file}`);
  await writeFile(`dist/${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `dist/${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

expoExport('--platform', 'web');
await addServiceWorker();
await Promise.all(
  (await readdir('dist', { recursive: true })).filter((file) => /\.(js|ttf)$/.test(file)).map(compress),
);
