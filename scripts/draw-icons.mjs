// Draws the icons and the splash picture in assets/ from assets/mark.svg. Run it after editing that.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';

const ACCENT = '#405DF0';

// `share` is the mark's width as a part of the picture's. Android masks all but a central circle.
const PICTURES = {
  icon: { size: 1024, share: 0.62, ground: ACCENT },
  'adaptive-icon': { size: 1024, share: 0.44 },
  'monochrome-icon': { size: 1024, share: 0.44, filter: 'brightness(0) invert(1)' },
  splash: { size: 1024, share: 0.66 },
  favicon: { size: 96, share: 0.72, ground: ACCENT, radius: '22%' },
};

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions());

for (const [name, picture] of Object.entries(PICTURES)) {
  const { size, share, ground = 'none', radius = 0, filter = 'none' } = picture;
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { margin: 0 }
      div { height: 100vh; display: grid; place-items: center }
      div { background: ${ground}; border-radius: ${radius} }
      svg { width: ${share * size}px; filter: ${filter} }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}

await browser.close();
