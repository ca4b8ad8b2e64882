import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { install, run } from './run.mjs';

const folder = process.argv[2] ?? 'dist';

install();
run(`npx expo export --platform web --output-dir ${folder}`);

const page = `${folder}/index.html`;
const register = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => {}))</script>`;
writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${register}</body>`));

const { generateSW } = await import('workbox-build');
await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // Sounds are kept when first played, so that a first visit does not download them all.
  globIgnores: ['**/*.m4a', 'metadata.json'],
  runtimeCaching: [
    {
      urlPattern: /\.m4a$/,
      handler: 'CacheFirst',
      options: {
        cacheName: 'sounds',
        rangeRequests: true,
        // An audio element asks for ranges, and only a whole file can be kept.
        plugins: [{ requestWillFetch: async ({ request }) => new Request(request.url) }],
      },
    },
  ],
  maximumFileSizeToCacheInBytes: 20_000_000,
  navigateFallback: '/index.html',
  swDest: `${folder}/sw.js`,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

// Hosts with no single-page fallback serve this for the app's other addresses.
copyFileSync(page, `${folder}/404.html`);
