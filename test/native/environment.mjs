import { mkdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { buildSync } from 'esbuild';
import { openSync } from 'fontkit';

const SERVER_SIDE = ['standIn', 'serverRecords', 'signInFlow'];

function loadServerSide() {
  mkdirSync('node_modules/.cache', { recursive: true });
  const outfile = resolve(`node_modules/.cache/server-side-${process.pid}.mjs`);
  const contents = SERVER_SIDE.map((name) => `export * from './${name}';`).join('\n');
  buildSync({
    stdin: { contents, resolveDir: 'test' },
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
  return import(pathToFileURL(outfile)).finally(() => rmSync(outfile));
}

let serverSide;

const openFont = (path) => openSync(createRequire(import.meta.url).resolve(path));

/** Loads the real server outside the sandbox, away from the phone's clock, globals and mocks. */
export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.loadServerSide = () => (serverSide ??= loadServerSide());
    // Yoga is an ES module, which the sandbox cannot load.
    const { default: Yoga } = await import('yoga-layout');
    this.global.layoutTools = { Yoga, openFont };
  }
}
