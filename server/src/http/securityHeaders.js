import {Router} from 'express';
import helmet, {contentSecurityPolicy} from 'helmet';

const DIRECTIVES = {
  defaultSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  frameSrc: ["'self'", 'blob:'],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

// The web version's component library writes its theme into <style> elements.
const WEB_APP_DIRECTIVES = {
  ...DIRECTIVES,
  styleSrc: ["'self'", "'unsafe-inline'"],
};

export function createSecurityHeaders() {
  return Router()
    .use(
      helmet({
        contentSecurityPolicy: {useDefaults: false, directives: DIRECTIVES},
      }),
    )
    .use(
      '/app',
      contentSecurityPolicy({
        useDefaults: false,
        directives: WEB_APP_DIRECTIVES,
      }),
    );
}
