plans: {}
invoices: {}
invoicePdf: {}
