import {addDays} from '@smetka/domain/dates';
import {getAccountToday, grantPro} from '../src/accounts/accountService.js';
import {buildFreeDemoEntries, buildProDemoEntries} from './demoData/index.js';
import {seedEntries} from './seedEntries.js';

const DEMO_PRO_DAY_COUNT = 140;

/** @param {'free' | 'pro'} demoName */
export async function seedDemoData(
  context,
  account,
  demoName,
  today = getAccountToday(account),
) {
  if (demoName === 'pro') {
    await grantPro(
      context,
      account.id,
      addDays(getAccountToday(account), DEMO_PRO_DAY_COUNT),
    );
  }
  const buildEntries =
    demoName === 'pro' ? buildProDemoEntries : buildFreeDemoEntries;
  await seedEntries(
    context,
    account.id,
    buildEntries({accountId: account.id, today}),
  );
}
