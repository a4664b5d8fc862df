// English document texts.
import {BLANK_VALUE} from '../model.js';
import {EN_CONTRACT_TEXTS} from './enContract.js';

export const EN_TEXTS = {
  numberSign: 'No.',
  underOrder: 'for order',
  underContract: 'under contract',
  toContract: 'to contract',
  order: 'Order',
  startDate: 'Start',
  deadline: 'Completion',
  advance: 'Advance',
  noVat: 'No VAT',
  formatVat: (rate, amount) => `Including ${rate}% VAT of ${amount}`,
  formatDated: date => `dated ${date}`,
  formatPageNumber: (number, count) => `Page ${number} of ${count}`,
  works: {
    site: 'Site',
    items: 'Work',
    otherItems: 'Other work',
    itemsAndMaterials: 'Work and materials',
    certificateName: 'Completion certificate',
    noClaims:
      'The work listed above has been completed in full and accepted. The Client has no claims as to its scope, quality or timing.',
  },
  services: {
    site: 'Address',
    items: 'Services',
    otherItems: 'Other services',
    itemsAndMaterials: 'Services and materials',
    certificateName: 'Completion certificate',
    noClaims:
      'The services listed above have been provided in full and accepted. The Client has no claims as to their scope, quality or timing.',
  },
  party: {
    contractor: 'Contractor',
    provider: 'Provider',
    client: 'Client',
    soleProprietor: 'Sole proprietor',
    selfEmployed: 'Self-employed (professional income tax)',
    inn: 'INN',
    kpp: 'KPP',
    ogrn: 'OGRN',
    ogrnip: 'OGRNIP',
    phone: 'Tel.',
  },
  table: {
    name: 'Description',
    quantity: 'Qty',
    unit: 'Unit',
    price: 'Price, ₽',
    amount: 'Amount, ₽',
    payment: 'Payment',
    date: 'Date',
  },
  totals: {
    discount: 'Discount',
    materials: 'Materials',
    total: 'Total',
    paid: 'Paid',
    due: 'Balance due',
    overpaid: 'Overpaid',
    formatNote: (words, vatLine) =>
      `Total: ${words.toLowerCase()}.\n${vatLine}.`,
  },
  payment: {
    purposeLabel: 'Reference',
    purpose: 'Payment',
    currency: 'RUB',
    qrHint:
      'Scan the code in your banking app to fill in the details and the amount.',
    phoneTransfer: 'By phone (SBP)',
    payee: 'Payee',
    account: 'Account',
    bank: 'Bank',
    bik: 'BIC',
    correspondentAccount: 'Corr. account',
  },
  estimate: {
    name: 'Estimate',
    advanceBalance: 'Advance outstanding',
    chosenVariant: `Variant chosen by the Client: ${BLANK_VALUE}`,
    formatVariant: name => `variant “${name}”`,
  },
  contract: EN_CONTRACT_TEXTS,
  report: {
    name: 'Order report',
    status: 'Status',
    progress: 'Progress',
    receipts: 'Payments',
    photos: 'Photos',
    formatPhotoLimit: (shownCount, totalCount) =>
      `The latest ${shownCount} of ${totalCount} photos are shown.`,
    statuses: {
      new: 'New',
      scheduled: 'Scheduled',
      in_progress: 'In progress',
      completed: 'Completed',
      cancelled: 'Cancelled',
    },
    receiptKinds: {
      advance: 'Advance',
      tranche: 'Stage payment',
      final: 'Final payment',
      refund: 'Refund',
    },
    photoTags: {
      before: 'Before',
      after: 'After',
      detail: 'Detail',
      dispute: 'Disputed area',
    },
  },
  invoice: {
    name: 'Invoice',
    amountDue: 'Amount due',
    underInvoice: 'of invoice',
  },
  changeOrder: {
    name: 'Supplementary agreement',
    previous: 'Before',
    current: 'After',
    delta: 'Change, ₽',
    types: {added: 'Added', changed: 'Changed', removed: 'Removed'},
    agreedTotal: 'Previous price',
    linesDelta: 'Estimate changes',
    discountDelta: 'Discount adjustment',
    currentTotal: 'New price',
    formatIntroduction: date =>
      `The parties amend the estimate agreed on ${date} as follows:`,
    formatAmendedIntroduction: number =>
      `The parties further amend the estimate, last amended by supplementary agreement No. ${number}, as follows:`,
    formatPrice: amount =>
      `With these changes, the contract price is ${amount}. Payments already made count towards it.`,
    formatStartDate: date => `The new start date is ${date}.`,
    formatDeadline: date => `The new completion date is ${date}.`,
    closing:
      'All other terms of the contract remain unchanged. This agreement covers every change to the estimate up to its date, takes effect when signed, forms part of the contract and is made in two copies.',
  },
  reminder: {
    formatRequest: (title, amount) =>
      `Hello! This is a reminder that ${amount} remains to be paid for “${title}”.`,
    formatDueDate: date => `The payment is due on ${date}.`,
    formatOverdue: date => `The payment was due on ${date}.`,
    reportLink: 'Order report:',
    closing: 'If you have already paid, please let me know. Thank you!',
  },
};
