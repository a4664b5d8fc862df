// Serves the built web version under /app/.
import {fileURLToPath} from 'node:url';
import express, {Router} from 'express';

const BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../web/dist', import.meta.url),
);

export function createWebAppRoutes({webDirectory = BUILD_DIRECTORY}) {
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use(
      '/app/assets',
      express.static(`${webDirectory}/assets`, {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    )
    .use('/app', express.static(webDirectory))
    .get('/app/*route', (_request, response) =>
      response.sendFile('index.html', {root: webDirectory}),
    );
}
