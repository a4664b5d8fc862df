import {Router} from 'express';
import {ApiError} from '../http/errors.js';
import {getThumbnailKey} from '../media/mediaStorage.js';
import {deleteLogo, uploadLogo} from './logoService.js';
import {requirePhoto, uploadPhoto} from './photoService.js';
import {processUploadedFile} from './uploadedFile.js';

// A photo never changes. Vary keeps a cached copy from answering a request with another token.
const PHOTO_CACHE_HEADERS = {
  'Cache-Control': 'private, max-age=3600',
  Vary: 'Authorization',
};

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

  router.put('/photos/:id', async (request, response) => {
    const storagePath = await processUploadedFile(request, filePath =>
      uploadPhoto(
        context,
        request.session.accountId,
        request.params.id,
        filePath,
      ),
    );
    response.json({storage_path: storagePath});
  });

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

  router.put('/account/logo', async (request, response) => {
    const logoPath = await processUploadedFile(request, filePath =>
      uploadLogo(context, request.session.accountId, filePath),
    );
    response.json({logo_path: logoPath});
  });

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
