import {DESKTOP_VIEWPORT, PHONE_VIEWPORT} from './baseConfig.js';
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
const PUBLIC_APPEARANCES = [
  {viewport: PHONE_VIEWPORT, colorScheme: 'light'},
  {viewport: {width: 320, height: 844}, colorScheme: 'dark'},
  {viewport: {width: 1024, height: 844}, colorScheme: 'light'},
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
  // Clears the hover state that the last click left.
  await page.mouse.move(0, 0);
  for (const appearance of APPEARANCES) {
    await applyAppearance(page, appearance);
    images.push(await takeSettledScreenshot(page, screenshotOptions));
  }
  await applyAppearance(page, DEFAULT_APPEARANCE);
  await saveImageRow(`web/${name}`, images);
}

/** Captures a server-rendered page on a phone, a small phone in the dark theme, and a laptop. */
export async function capturePublicPage(page, name) {
  const images = [];
  for (const {viewport, colorScheme} of PUBLIC_APPEARANCES) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    images.push(await takeSettledScreenshot(page, {fullPage: true}));
  }
  await saveImageRow(`public/${name}`, images);
}
