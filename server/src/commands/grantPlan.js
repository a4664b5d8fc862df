// Usage: npm run plan:grant -- <contact> <YYYY-MM-DD>
import {normalizeContact} from '@smetka/domain/contacts';
import {isValidDate} from '@smetka/domain/dates';
import parsePhoneNumber from 'libphonenumber-js';
import {grantPro} from '../accounts/accountService.js';
import {runDatabaseCommand} from './runCommand.js';

await runDatabaseCommand(async context => {
  const [typedContact, proUntil] = process.argv.slice(2);
  if (!typedContact || !isValidDate(proUntil)) {
    throw new Error('Usage: npm run plan:grant -- <contact> <YYYY-MM-DD>');
  }
  const contact = normalizeContact(typedContact, parsePhoneNumber);
  const account = await context
    .database('accounts')
    .where({contact})
    .first('id');
  if (!account) {
    throw new Error(`No account has the contact ${contact}`);
  }
  await grantPro(context, account.id, proUntil);
  return `${contact} has Pro until ${proUntil}.`;
});
