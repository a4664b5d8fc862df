import {MAX_IMAGE_BYTES} from '@smetka/domain/limits';
import express, {Router} from 'express';
import {ApiError} from '../http/errors.js';
import {getThumbnailKey} from '../media/mediaStorage.js';
import {deleteLogo, uploadLogo} from './logoService.js';
import {requirePhoto, uploadPhoto} from './photoService.js';

// A photo never changes. Vary keeps a cached copy from answering a request with another token.
const PHOTO_CACHE_HEADERS = {
  'Cache-Control': 'private, max-age=3600',
  Vary: 'Authorization',
};

// The OpenAPI validator has already checked the content type.
const parseImageBody = express.raw({type: () => true, limit: MAX_IMAGE_BYTES});

export function createPhotoRoutes(context) {
  const {database, mediaStorage} = context;
  const router = Router();

  async function readImage(key) {
    const bytes = key && (await mediaStorage.readObject(key));
    if (!bytes) {
      throw new ApiError(404, 'record_not_found', 'No image is stored');
    }
    return bytes;
  }

  router.put(
    '/photos/:id',
    parseImageBody,
    async ({session, params, body}, response) => {
      response.json({
        storage_path: await uploadPhoto(
          context,
          session.accountId,
          params.id,
          body,
        ),
      });
    },
  );

  router.get('/photos/:id', async ({session, params, query}, response) => {
    const {storage_path: storagePath} = await requirePhoto(
      database,
      session.accountId,
      params.id,
    );
    const bytes = await readImage(
      storagePath && query.size === 'thumbnail'
        ? getThumbnailKey(storagePath)
        : storagePath,
    );
    response.set(PHOTO_CACHE_HEADERS).type('jpeg').send(bytes);
  });

  router.put(
    '/account/logo',
    parseImageBody,
    async ({session, body}, response) => {
      response.json({
        logo_path: await uploadLogo(context, session.accountId, body),
      });
    },
  );

  router.get('/account/logo', async ({session}, response) => {
    const [logoPath] = await database('accounts')
      .where({id: session.accountId})
      .pluck('logo_path');
    response.type('png').send(await readImage(logoPath));
  });

  router.delete('/account/logo', async ({session}, response) => {
    await deleteLogo(context, session.accountId);
    response.status(204).end();
  });

  return router;
}
