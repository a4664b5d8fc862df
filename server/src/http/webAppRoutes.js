// Serves the built web version under /app/.
import {fileURLToPath} from 'node:url';
import express, {Router} from 'express';
import {contentSecurityPolicy} from 'helmet';

const BUILD_DIRECTORY = fileURLToPath(
  new URL('../../../web/dist', import.meta.url),
);

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // Mantine inserts style elements. A nonce would not protect them, because the service worker replays the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    // A blob: PDF in an iframe inherits this policy, and the browser's viewer is an embedded object.
    frameSrc: ['blob:'],
    objectSrc: ['blob:'],
    frameAncestors: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
  },
};

export function createWebAppRoutes({webDirectory = BUILD_DIRECTORY}) {
  return Router()
    .get('/', (_request, response) => response.redirect('/app/'))
    .use('/app', contentSecurityPolicy(CONTENT_SECURITY_POLICY))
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
