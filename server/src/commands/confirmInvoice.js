// Usage: npm run invoice:confirm -- <invoice number>
import {formatAmount} from '@smetka/domain/money';
import {confirmInvoice} from '../billing/invoiceService.js';
import {runDatabaseCommand} from './runCommand.js';

await runDatabaseCommand(async context => {
  const [numberText, ...extraArguments] = process.argv.slice(2);
  if (!/^\d{1,9}$/.test(numberText) || extraArguments.length > 0) {
    throw new Error('Usage: npm run invoice:confirm -- <invoice number>');
  }
  const {invoice, contact, wasAlreadyPaid} = await confirmInvoice(
    context,
    Number(numberText),
  );
  if (wasAlreadyPaid) {
    return `Invoice ${invoice.number} was already confirmed at ${invoice.paid_at}. Nothing changed.`;
  }
  const amount = formatAmount(invoice.amount_kopecks, {language: 'en'});
  const term = invoice.pro_until
    ? `until ${invoice.pro_until}`
    : 'with no end date';
  return `Confirmed invoice ${invoice.number} for ${amount}. ${contact} has Pro ${term}.`;
});
