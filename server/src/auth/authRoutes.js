import {normalizeContact} from '@smetka/domain/contacts';
import {DAY_MS} from '@smetka/domain/dates';
import cookieParser from 'cookie-parser';
import {Router} from 'express';
import parsePhoneNumber from 'libphonenumber-js';
import {assertAccountNotDeleted} from '../accounts/accountDeletion.js';
import {findOrCreateAccount} from '../accounts/accountService.js';
import {
  REFRESH_TOKEN_LIFETIME_MS,
  createSession,
  refreshSession,
  revokeRefreshToken,
} from './sessions.js';
import {computeHmac, consumeSignInCode, sendSignInCode} from './signInCodes.js';

const REFRESH_COOKIE_NAME = 'refresh_token';
const KNOWN_CONTACT_COOKIE_NAME = 'known_contact';
// The longest lifetime that browsers allow.
const KNOWN_CONTACT_LIFETIME_MS = 400 * DAY_MS;

function getRefreshToken({body, cookies}) {
  const token = body.refresh_token ?? cookies[REFRESH_COOKIE_NAME];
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
  const router = Router().use('/auth', cookieParser(config.AUTH_SECRET));

  function identifyRequester({body, signedCookies}) {
    const contact = normalizeContact(body.contact, parsePhoneNumber);
    return {
      contact,
      isKnownDevice:
        signedCookies[KNOWN_CONTACT_COOKIE_NAME] ===
        computeHmac(config, contact),
    };
  }

  router.post('/auth/code', async (request, response) => {
    const requester = identifyRequester(request);
    await rateLimiter.consumeLimit('codesPerAddress', request.clientAddress);
    await sendSignInCode(context, requester, request.body.language ?? 'ru');
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const {code, device_name: deviceName, platform} = request.body;
    const requester = identifyRequester(request);
    await rateLimiter.consumeLimit(
      'signInAttemptsPerAddress',
      request.clientAddress,
    );
    await consumeSignInCode(context, requester, code);
    const account = await findOrCreateAccount(database, requester.contact);
    const {sessionToken, refreshToken} = await createSession(database, {
      accountId: account.id,
      deviceName,
      platform,
    });
    const isBrowser = platform === 'web';
    if (isBrowser) {
      response.cookie(REFRESH_COOKIE_NAME, refreshToken, cookieOptions);
    }
    response
      .cookie(KNOWN_CONTACT_COOKIE_NAME, computeHmac(config, account.contact), {
        ...cookieOptions,
        maxAge: KNOWN_CONTACT_LIFETIME_MS,
        signed: true,
      })
      .json({
        session_token: sessionToken,
        refresh_token: isBrowser ? undefined : refreshToken,
        account,
      });
  });

  router.post('/auth/refresh', async (request, response) => {
    if (request.body.account_id) {
      await assertAccountNotDeleted(database, request.body.account_id);
    }
    const refreshToken = getRefreshToken(request);
    const sessionToken = await refreshSession(database, refreshToken);
    if (refreshToken === request.cookies[REFRESH_COOKIE_NAME]) {
      response.cookie(REFRESH_COOKIE_NAME, refreshToken, cookieOptions);
    }
    response.json({session_token: sessionToken});
  });

  router.post('/auth/sign-out', async (request, response) => {
    await revokeRefreshToken(database, getRefreshToken(request));
    response.clearCookie(REFRESH_COOKIE_NAME, cookieOptions).status(204).end();
  });

  return router;
}
