// Every operation of openapi.yaml, with one valid request for each.
import supertest from 'supertest';
import {API_CONTRACT} from '../../src/http/apiContract.js';
import {getFingerprint} from '../support/documents.js';
import {JPEG_BYTES} from '../support/media.js';

const HTTP_METHODS = ['get', 'head', 'post', 'put', 'patch', 'delete'];

const WITHOUT_IDS = {buildRequest: () => ({})};
const BY_LINK_TOKEN = {
  buildRequest: ({caller}) => ({params: {token: caller.linkToken}}),
};

const createIdCase = (table, {params, body} = {}) => ({
  foreignStatus: 404,
  buildRequest: ({owner}) => ({
    params: {id: owner.ids[table], ...params},
    body,
  }),
});

/**
 * `buildRequest({server, caller, owner})` returns the `params` and `body` with which `caller` addresses the data
 * of `owner`. It is valid when both are one account, and gets `foreignStatus` otherwise. A case without
 * `foreignStatus` has no way to name another account's data.
 */
export const CASES_BY_OPERATION_ID = {
  checkHealth: WITHOUT_IDS,
  checkHealthWithHead: WITHOUT_IDS,
  getLegalPage: {buildRequest: () => ({params: {page: 'privacy'}})},
  sendSignInCode: {
    buildRequest: ({caller}) => ({body: {contact: caller.contact}}),
  },
  verifySignInCode: {
    foreignStatus: 401,
    async buildRequest({server, caller, owner}) {
      await caller.api.post('/auth/code').send({contact: caller.contact});
      return {
        body: {
          contact: owner.contact,
          code: server.codeSender.getCode(caller.contact),
        },
      };
    },
  },
  refreshSession: {
    buildRequest: ({caller}) => ({body: {refresh_token: caller.refreshToken}}),
  },
  signOut: {
    buildRequest: ({caller}) => ({body: {refresh_token: caller.refreshToken}}),
  },
  syncRecords: {
    foreignStatus: 409,
    buildRequest: ({owner}) => ({
      body: {entries: [], expected_account_id: owner.id},
    }),
  },
  listSessions: WITHOUT_IDS,
  revokeSession: createIdCase('sessions'),
  deleteAccount: WITHOUT_IDS,
  exportAccount: WITHOUT_IDS,
  uploadLogo: {buildRequest: () => ({body: JPEG_BYTES})},
  getLogo: WITHOUT_IDS,
  deleteLogo: WITHOUT_IDS,
  uploadPhoto: createIdCase('photos', {body: JPEG_BYTES}),
  getPhoto: createIdCase('photos'),
  listDeletions: WITHOUT_IDS,
  restoreDeletion: createIdCase('deletions'),
  getOrderDocument: createIdCase('orders', {params: {kind: 'estimate'}}),
  createLink: {
    foreignStatus: 404,
    buildRequest: ({owner}) => ({
      body: {order_id: owner.ids.orders, kind: 'estimate'},
    }),
  },
  revokeLink: createIdCase('share_links'),
  getSharedPage: BY_LINK_TOKEN,
  checkSharedPage: BY_LINK_TOKEN,
  getSharedPdf: BY_LINK_TOKEN,
  getSharedLogo: BY_LINK_TOKEN,
  getSharedPhoto: {
    foreignStatus: 404,
    buildRequest: ({caller, owner}) => ({
      params: {token: caller.linkToken, id: owner.ids.photos},
    }),
  },
  approveSharedEstimate: {
    async buildRequest({caller}) {
      const link = await caller.api.post('/links').send({
        order_id: caller.ids.orders,
        kind: 'estimate',
        is_approval_requested: true,
      });
      const page = await caller.api.get(`/share/${link.body.token}`);
      return {
        params: {token: link.body.token},
        body: {name: 'Анна', variant: '1', fingerprint: getFingerprint(page)},
      };
    },
  },
  redirectToSharedPage: BY_LINK_TOKEN,
  previewPriceListImport: {
    buildRequest: () => ({
      body: Buffer.from('Наименование;Цена\nГрунтовка;90'),
    }),
  },
  listBillingPlans: WITHOUT_IDS,
  listBillingInvoices: WITHOUT_IDS,
  createBillingInvoice: {buildRequest: () => ({body: {period: 'month'}})},
  getBillingInvoicePdf: createIdCase('billing_invoices'),
};

export const OPERATIONS = Object.entries(API_CONTRACT.paths).flatMap(
  ([path, pathItem]) =>
    HTTP_METHODS.filter(method => method in pathItem).map(method => {
      const {
        operationId,
        security,
        parameters = [],
        requestBody,
      } = pathItem[method];
      const [contentType, content] =
        Object.entries(requestBody?.content ?? {})[0] ?? [];
      return {
        operationId,
        path,
        method,
        parameters,
        contentType,
        bodySchema: content?.schema,
        isPublic: security?.length === 0,
        ...CASES_BY_OPERATION_ID[operationId],
      };
    }),
);

/** Sends `operation` to `server`. The response body is a Buffer. */
export function sendOperation(
  server,
  operation,
  {sessionToken, params, query = {}, body, headers = {}},
) {
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const api = supertest(server.url);
  const request = api[operation.method](path).query(query).responseType('blob');
  if (sessionToken) {
    request.auth(sessionToken, {type: 'bearer'});
  }
  if (operation.contentType) {
    request.type(operation.contentType);
  }
  return request.set(headers).send(body);
}
