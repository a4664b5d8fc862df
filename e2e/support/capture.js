// Saves the page's current state in several appearances, side by side in one PNG.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {PHONE_VIEWPORT, ROOT_DIRECTORY} from './baseConfig.js';

const GAP = 20;
const SHEET_BACKGROUND = '#DCE3ED';
const MAX_SETTLE_ATTEMPT_COUNT = 5;
const NOTCH_INSETS = {top: 47, bottom: 24};

const DEFAULT_PHONE = {
  viewport: PHONE_VIEWPORT,
  insets: NOTCH_INSETS,
  colorScheme: 'light',
  language: 'ru',
  fontScale: 1,
};
const PHONE_APPEARANCES = [
  DEFAULT_PHONE,
  {
    ...DEFAULT_PHONE,
    viewport: {width: 430, height: 932},
    colorScheme: 'dark',
    language: 'en',
  },
  {
    ...DEFAULT_PHONE,
    viewport: {width: 320, height: 568},
    insets: {top: 20, bottom: 0},
    fontScale: 1.3,
  },
];

const devToolsSessions = new WeakMap();

/** Runs in the page. A browser has no system font scale, so this scales each text that the app draws. */
function scaleFonts(fontScale) {
  const elements = document.querySelectorAll(
    '[dir="auto"], [dir="auto"] span, input, textarea',
  );
  // Nested texts come first, so that each is measured before its parent is scaled.
  for (const element of [...elements].reverse()) {
    if (fontScale !== 1 && !element.dataset.fontSize) {
      const {fontSize, lineHeight} = getComputedStyle(element);
      Object.assign(element.dataset, {fontSize, lineHeight});
    }
    // Tab labels, which are the smallest text, do not follow the font scale.
    if (parseFloat(element.dataset.fontSize) >= 12) {
      element.style.fontSize = `${parseFloat(element.dataset.fontSize) * fontScale}px`;
      element.style.lineHeight = `${parseFloat(element.dataset.lineHeight) * fontScale}px`;
    }
  }
}

async function applyPhoneAppearance(
  page,
  {viewport, insets, colorScheme, language, fontScale},
) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  await devToolsSessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(value => {
    if (window.adapters.device.getLanguage() !== value) {
      window.adapters.device.getLanguage = () => value;
      window.adapters.lifecycle.enterForeground();
    }
  }, language);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(scaleFonts, fontScale);
}

/** Returns a screenshot once two in a row are equal, so that layout and transitions have ended. */
export async function takeSettledScreenshot(page, options) {
  let image = await page.screenshot(options);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt++) {
    const previousImage = image;
    image = await page.screenshot(options);
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** Writes the PNG `images` side by side to screenshots/<name>.png. */
export async function saveImageRow(name, images) {
  const layers = [];
  let width = GAP;
  let height = 0;
  for (const input of images) {
    const size = await sharp(input).metadata();
    layers.push({input, left: width, top: GAP});
    width += size.width + GAP;
    height = Math.max(height, size.height + 2 * GAP);
  }
  const filePath = path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`);
  await mkdir(path.dirname(filePath), {recursive: true});
  await sharp({
    create: {width, height, channels: 3, background: SHEET_BACKGROUND},
  })
    .composite(layers)
    .toFile(filePath);
}

/** Captures a usual phone, a large one in English and the dark theme, and a small one at 130% font scale. */
export async function capturePhoneScreen(page, name, overrides) {
  const images = [];
  for (const appearance of PHONE_APPEARANCES) {
    await applyPhoneAppearance(page, {...appearance, ...overrides});
    images.push(await takeSettledScreenshot(page));
  }
  await applyPhoneAppearance(page, {...DEFAULT_PHONE, ...overrides});
  await saveImageRow(`phone/${name}`, images);
}
