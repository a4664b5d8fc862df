// Lets a Vite dev server pass API requests on, so that the browser sees one origin.

const API_PATH_PATTERN =
  '^/(health|legal|auth|sync|sessions|account|photos|deletions|orders|links|share|imports|billing|assets|socket\\.io)\\b';

export const createApiProxy = target => ({
  [API_PATH_PATTERN]: {target, ws: true},
});

export const API_PROXY = createApiProxy(
  `http://127.0.0.1:${process.env.PORT ?? 3000}`,
);
