// Assembles the HTTP application from the dependencies that an entry point hands in.
import {MAX_SYNC_BODY_BYTES} from '@smetka/domain/limits';
import compression from 'compression';
import express from 'express';
import {middleware as createValidator} from 'express-openapi-validator';
import {createAccountRoutes} from './accounts/accountRoutes.js';
import {createAuthRoutes} from './auth/authRoutes.js';
import {
  createSessionResolver,
  requireSession,
} from './auth/sessionMiddleware.js';
import {createBillingRoutes} from './billing/billingRoutes.js';
import {createDocumentRoutes} from './documents/documentRoutes.js';
import {createPdfRenderer} from './documents/pdfRenderer.js';
import {API_CONTRACT} from './http/apiContract.js';
import {handleError} from './http/errors.js';
import {createHealthRoutes} from './http/healthRoutes.js';
import {createAssetRoutes} from './http/pages.js';
import {createRateLimiter} from './http/rateLimiter.js';
import {createRequestLogger} from './http/requestLogger.js';
import {createSecurityHeaders} from './http/securityHeaders.js';
import {createWebAppRoutes} from './http/webAppRoutes.js';
import {createImportRoutes} from './imports/importRoutes.js';
import {createLegalRoutes} from './legal/legalRoutes.js';
import {createLinkRoutes} from './links/linkRoutes.js';
import {createPhotoRoutes} from './photos/photoRoutes.js';
import {createShareRoutes} from './share/shareRoutes.js';
import {createSyncRoutes} from './sync/syncRoutes.js';
import {createTrashRoutes} from './trash/trashRoutes.js';

const MAX_JSON_BODY_BYTES = 16 * 1024;
// Each chunk of output is one round trip to a zlib thread.
const COMPRESSION_CHUNK_BYTES = 64 * 1024;

const ROUTE_FACTORIES = [
  createSyncRoutes,
  createHealthRoutes,
  createAuthRoutes,
  createLegalRoutes,
  createAccountRoutes,
  createPhotoRoutes,
  createTrashRoutes,
  createDocumentRoutes,
  createLinkRoutes,
  createShareRoutes,
  createImportRoutes,
  createBillingRoutes,
];

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * @param {object} dependencies `config`, `database`, `logger`, `codeSender` and `mediaStorage`.
 *   Optional: `generateSignInCode`, `rateLimits`, `webDirectory` and `shouldValidateResponses`.
 */
export function createApp(dependencies) {
  const context = {
    ...dependencies,
    pdfRenderer: createPdfRenderer(dependencies),
    rateLimiter: createRateLimiter(dependencies),
  };
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXIES ?? false);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(createSecurityHeaders());
  app.use(
    compression({
      chunkSize: COMPRESSION_CHUNK_BYTES,
      brotli: {chunkSize: COMPRESSION_CHUNK_BYTES},
    }),
  );
  app.use(createAssetRoutes(), createWebAppRoutes(context));

  app.use(forbidCaching, createSessionResolver(context));
  // Only a signed-in client may make the server parse a large body.
  app.post('/sync', requireSession, express.json({limit: MAX_SYNC_BODY_BYTES}));
  app.use(express.json({limit: MAX_JSON_BODY_BYTES}));
  app.use('/share', express.urlencoded({limit: MAX_JSON_BODY_BYTES}));
  app.use(
    createValidator({
      // The validator modifies the document, and does not accept objects that occur in it twice.
      apiSpec: JSON.parse(JSON.stringify(API_CONTRACT)),
      ajvFormats: {mode: 'full'},
      fileUploader: false,
      validateResponses: context.shouldValidateResponses ?? false,
      validateSecurity: {
        handlers: {sessionToken: request => Boolean(request.session)},
      },
    }),
  );
  app.use(ROUTE_FACTORIES.map(createRoutes => createRoutes(context)));
  app.use(handleError);
  return app;
}
