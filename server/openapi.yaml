openapi: 3.0.3
info:
  title: Smetka API
  version: 1.0.0
  description: >-
    The server validates every request against this contract. Amounts are integer kopecks.
    An error body is `{code, message, field?}`, and clients translate it by `code`.
servers:
  - url: /
security:
  - sessionToken: []
paths:
  /health: {$ref: 'openapi/service.yaml#/health'}
  /legal/{page}: {$ref: 'openapi/service.yaml#/legalPage'}
  /auth/code: {$ref: 'openapi/auth.yaml#/code'}
  /auth/verify: {$ref: 'openapi/auth.yaml#/verify'}
  /auth/refresh: {$ref: 'openapi/auth.yaml#/refresh'}
  /auth/sign-out: {$ref: 'openapi/auth.yaml#/signOut'}
  /sync: {$ref: 'openapi/sync.yaml#/sync'}
  /sessions: {$ref: 'openapi/account.yaml#/sessions'}
  /sessions/{id}: {$ref: 'openapi/account.yaml#/session'}
  /account: {$ref: 'openapi/account.yaml#/account'}
  /account/export: {$ref: 'openapi/account.yaml#/export'}
  /account/logo: {$ref: 'openapi/photos.yaml#/logo'}
  /photos/{id}: {$ref: 'openapi/photos.yaml#/photo'}
  /deletions: {$ref: 'openapi/trash.yaml#/deletions'}
  /deletions/{id}/restore: {$ref: 'openapi/trash.yaml#/restore'}
  /orders/{id}/documents/{kind}: {$ref: 'openapi/documents.yaml#/document'}
  /links: {$ref: 'openapi/links.yaml#/links'}
  /links/{id}: {$ref: 'openapi/links.yaml#/link'}
  /share/{token}: {$ref: 'openapi/links.yaml#/sharePage'}
  /share/{token}/pdf: {$ref: 'openapi/links.yaml#/sharePdf'}
  /share/{token}/logo: {$ref: 'openapi/links.yaml#/shareLogo'}
  /share/{token}/photos/{id}: {$ref: 'openapi/links.yaml#/sharePhoto'}
  /share/{token}/approval: {$ref: 'openapi/links.yaml#/shareApproval'}
  /imports/price-list/preview: {$ref: 'openapi/imports.yaml#/priceListPreview'}
  /billing/plans: {$ref: 'openapi/billing.yaml#/plans'}
  /billing/invoices: {$ref: 'openapi/billing.yaml#/invoices'}
  /billing/invoices/{id}/pdf: {$ref: 'openapi/billing.yaml#/invoicePdf'}
components:
  securitySchemes:
    sessionToken: {type: http, scheme: bearer}
