import {normalizeContact} from '@smetka/domain/contacts';
import cookieParser from 'cookie-parser';
import {Router} from 'express';
import parsePhoneNumber from 'libphonenumber-js';
import {findOrCreateAccount} from '../accounts/accountService.js';
import {
  REFRESH_TOKEN_LIFETIME_MS,
  createSession,
  refreshSession,
  revokeRefreshToken,
} from './sessions.js';
import {consumeSignInCode, sendSignInCode} from './signInCodes.js';

const COOKIE_NAME = 'refresh_token';

function getRefreshToken({body, cookies}) {
  const token = body.refresh_token ?? cookies[COOKIE_NAME];
  // cookie-parser turns a value that starts with "j:" into an object.
  return typeof token === 'string' ? token : '';
}

export function createAuthRoutes(context) {
  const {config, database, rateLimiter} = context;
  const cookieOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
    path: '/auth',
    maxAge: REFRESH_TOKEN_LIFETIME_MS,
  };
  const router = Router().use('/auth', cookieParser());

  router.post('/auth/code', async (request, response) => {
    const contact = normalizeContact(request.body.contact, parsePhoneNumber);
    await rateLimiter.consumeLimit('codesPerAddress', request.clientAddress);
    await sendSignInCode(context, contact, request.body.language ?? 'ru');
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const {code, device_name: deviceName, platform} = request.body;
    const contact = normalizeContact(request.body.contact, parsePhoneNumber);
    await rateLimiter.consumeLimit(
      'signInAttemptsPerAddress',
      request.clientAddress,
    );
    await consumeSignInCode(context, contact, code);
    const account = await findOrCreateAccount(database, contact);
    const {sessionToken, refreshToken} = await createSession(database, {
      accountId: account.id,
      deviceName,
      platform,
    });
    if (platform === 'web') {
      response
        .cookie(COOKIE_NAME, refreshToken, cookieOptions)
        .json({session_token: sessionToken, account});
    } else {
      response.json({
        session_token: sessionToken,
        refresh_token: refreshToken,
        account,
      });
    }
  });

  router.post('/auth/refresh', async (request, response) => {
    const refreshToken = getRefreshToken(request);
    const sessionToken = await refreshSession(database, refreshToken);
    if (refreshToken === request.cookies[COOKIE_NAME]) {
      response.cookie(COOKIE_NAME, refreshToken, cookieOptions);
    }
    response.json({session_token: sessionToken});
  });

  router.post('/auth/sign-out', async (request, response) => {
    await revokeRefreshToken(database, getRefreshToken(request));
    response.clearCookie(COOKIE_NAME, cookieOptions).status(204).end();
  });

  return router;
}
