/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BillingOffer']>} */
export function listBillingPlans(api) {
  return api.sendRequest({method: 'get', url: '/billing/plans'});
}

/** @returns {Promise<{invoices: Schemas['BillingInvoice'][]}>} Newest first. */
export function listBillingInvoices(api) {
  return api.sendRequest({method: 'get', url: '/billing/invoices'});
}

/**
 * @param {{period: Schemas['BillingPeriod'], payer?: Schemas['BillingPayer']}} data
 * @returns {Promise<Schemas['BillingInvoice']>}
 */
export function createBillingInvoice(api, data) {
  return api.sendRequest({method: 'post', url: '/billing/invoices', data});
}

export function downloadBillingInvoice(api, invoiceId, path) {
  return api.downloadFile({url: `/billing/invoices/${invoiceId}/pdf`, path});
}
