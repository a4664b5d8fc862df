import {capturePublicPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';

for (const language of ['ru', 'en']) {
  test(`legal pages in ${language}`, async ({page, server}) => {
    for (const name of ['privacy', 'consent']) {
      await page.goto(`${server.url}/legal/${name}?language=${language}`);
      await capturePublicPage(page, `${name}-${language}`);
    }
  });
}
