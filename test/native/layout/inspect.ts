import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { newPhone } from '../journey';
import { draw } from './draw';
import { layoutFaults } from './faults';
import { Layout } from './Layout';

const FOLDER = 'dist/pictures';
const PAGE = `<!doctype html><meta charset="utf-8"><style>
  figure { display: inline-block; width: min-content; margin: 8px; vertical-align: top }
  figure > svg { outline: 1px solid grey }
</style>`;

/**
 * Opens the app on a phone that lays it out. Each `look` adds what is wrong with the screen to
 * `faults`, and its picture to the page of that `name`.
 */
export async function inspect(name, { mayBeCut, ...options }) {
  const phone = await newPhone(options);
  const layout = (phone.layout = new Layout(phone.system.window, phone.keyboard));
  await phone.open();
  const page = `${FOLDER}/${name}.html`;
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(page, PAGE);
  const faults = {};

  /** The named controls, and the focused field, must be wholly in sight. */
  function look(scene, ...controls) {
    const needed = controls.map((control) => layout.boxOf(phone.control(control)));
    if (phone.keyboard.isUp) needed.push(layout.boxOf(phone.keyboard.field));
    const found = layoutFaults(layout, { needed, mayBeCut });
    if (found.length > 0) faults[scene] = found;
    const caption = [scene, ...found].map(escapeHtml).join('<br>');
    appendFileSync(page, `<figure>${draw(layout)}<figcaption>${caption}</figcaption></figure>`);
  }

  async function tap(...controls) {
    for (const control of controls) await phone.tap(control);
  }

  return { phone, faults, look, tap };
}
