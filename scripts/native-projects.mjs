// Generates android/ and ios/ from app.config.ts. It needs neither platform's SDK.
import { readFileSync, writeFileSync } from 'node:fs';
import { run } from './run.mjs';

// Prebuild adds React Native to `dependencies`, which would make every server install fetch it.
const manifest = readFileSync('package.json');
process.on('exit', () => writeFileSync('package.json', manifest));

run('expo prebuild --no-install', { CI: '1' });
