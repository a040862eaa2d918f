// Writes sw.js into a web build. It answers for the build's own files and for nothing else, so the
// API and the hosted sign-in page always go to the network.
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);

const { warnings } = await generateSW({
  swDest: `${folder}/sw.js`,
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default would skip the fonts and SQLite, which Expo exports under assets/node_modules.
  globIgnores: ['metadata.json', 'sw.js'],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  ignoreURLParametersMatching: [/./],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));
