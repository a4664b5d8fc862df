import {DESKTOP_VIEWPORT} from './baseConfig.js';
import {saveImageRow, takeSettledScreenshot} from './capture.js';

const DEFAULT_APPEARANCE = {
  viewport: DESKTOP_VIEWPORT,
  colorScheme: 'light',
  language: 'ru',
};
const APPEARANCES = [
  DEFAULT_APPEARANCE,
  {viewport: {width: 1024, height: 900}, colorScheme: 'dark', language: 'en'},
  {...DEFAULT_APPEARANCE, viewport: {width: 320, height: 900}},
];

async function applyAppearance(page, {viewport, colorScheme, language}) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(value => {
    if (!navigator.language.startsWith(value)) {
      Object.defineProperty(navigator, 'language', {value, configurable: true});
      // The app reads the browser's language when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }, language);
}

/** Captures a desktop, a small laptop in English and the dark theme, and a phone's browser. */
export async function captureWebPage(page, name, screenshotOptions) {
  const images = [];
  for (const appearance of APPEARANCES) {
    await applyAppearance(page, appearance);
    images.push(await takeSettledScreenshot(page, screenshotOptions));
  }
  await applyAppearance(page, DEFAULT_APPEARANCE);
  await saveImageRow(`web/${name}`, images);
}
