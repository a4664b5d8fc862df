// HTML pages that the server renders, and the static files that they load.
import {fileURLToPath} from 'node:url';
import {LANGUAGES} from '@smetka/domain/enums';
import {Eta} from 'eta';
import express, {Router} from 'express';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const templates = new Eta({views: resolvePath('..'), cache: true});

/** Renders an Eta template. `templatePath` is relative to server/src, and `<%= %>` escapes its value. */
export function renderPage(templatePath, data) {
  return templates.render(templatePath, data);
}

export function getAcceptedLanguage(request) {
  return request.acceptsLanguages(...LANGUAGES) || 'en';
}

export function createAssetRoutes() {
  return Router()
    .use(
      '/assets/fonts',
      express.static(
        resolvePath('../../node_modules/@expo-google-fonts/onest'),
        {maxAge: '30d'},
      ),
    )
    .use(
      '/assets',
      express.static(resolvePath('../../public'), {maxAge: '1h'}),
    );
}
