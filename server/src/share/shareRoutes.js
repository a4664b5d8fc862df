// The public pages. Every route resolves its token first, and every 404 is the same page.
import {buildDocument} from '@smetka/domain/documents/buildDocument';
import {Router} from 'express';
import {renderQrCode} from '../documents/qrCode.js';
import {sendDocument} from '../documents/sendDocument.js';
import {describeError} from '../http/errors.js';
import {renderPage} from '../http/pages.js';
import {buildEstimatePage} from './estimatePage.js';
import {PAGE_TEXTS} from './pageTexts.js';
import {buildReportPage} from './reportPage.js';
import {
  approveEstimate,
  readSharedInput,
  readSharedLogo,
  readSharedPhoto,
  resolveToken,
} from './shareService.js';

const PAGE_BUILDERS_BY_KIND = {
  estimate: buildEstimatePage,
  report: buildReportPage,
};

const ANSWER_ERROR_STATUSES = {
  approval_closed: 409,
  estimate_changed: 409,
  variant_required: 400,
  name_invalid: 400,
};

function parseAnswer({variant, name, fingerprint}) {
  return {
    variant: Number(variant),
    name: name.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ').trim(),
    fingerprint,
  };
}

function redirectToPage(request, response) {
  response.redirect(303, `/share/${request.params.token}`);
}

function handleUnavailable(error, request, response, next) {
  if (describeError(error).status !== 404) {
    next(error);
    return;
  }
  // English is first, so a request that states no preference gets it.
  const language = request.acceptsLanguages('en', 'ru') || 'en';
  response.vary('Accept-Language').status(404);
  response.send(
    renderPage('share/templates/unavailable', {
      language,
      ...PAGE_TEXTS[language].unavailable,
    }),
  );
}

export function createShareRoutes(context) {
  const router = Router();

  /** `form` holds a refused answer and its `errorCode`. */
  async function renderSharedPage(linkRow, form = {}) {
    const page = PAGE_BUILDERS_BY_KIND[linkRow.kind](
      await readSharedInput(context, linkRow),
    );
    const qrCode =
      page.payment?.qrPayload && (await renderQrCode(page.payment.qrPayload));
    return renderPage(`share/templates/${linkRow.kind}`, {
      ...page,
      form,
      qrCodeUrl: qrCode && `data:image/png;base64,${qrCode.toString('base64')}`,
    });
  }

  router.param('token', async (request, response, next, token) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    request.linkRow = await resolveToken(context, token);
    next();
  });

  router.get('/share/:token', async ({linkRow}, response) => {
    response.send(await renderSharedPage(linkRow));
  });

  router.get('/share/:token/pdf', async (request, response) => {
    const model = buildDocument(
      request.linkRow.kind,
      await readSharedInput(context, request.linkRow),
    );
    await sendDocument(request, response, {
      model,
      pdfRenderer: context.pdfRenderer,
    });
  });

  router.get('/share/:token/logo', async ({linkRow}, response) => {
    const bytes = await readSharedLogo(context, linkRow);
    response.type('png').send(bytes);
  });

  router.get(
    '/share/:token/photos/:id',
    async ({linkRow, params, query}, response) => {
      const bytes = await readSharedPhoto(context, linkRow, {
        photoId: params.id,
        isThumbnail: query.size === 'thumbnail',
      });
      response.type('jpeg').send(bytes);
    },
  );

  router.post('/share/:token/approval', async (request, response) => {
    const answer = parseAnswer(request.body);
    const errorCode = await approveEstimate(context, request.linkRow, answer);
    if (!errorCode) {
      redirectToPage(request, response);
      return;
    }
    const html = await renderSharedPage(request.linkRow, {
      ...answer,
      errorCode,
    });
    response.status(ANSWER_ERROR_STATUSES[errorCode]).send(html);
  });

  router.get('/share/:token/approval', redirectToPage);

  return router.use('/share', handleUnavailable);
}
