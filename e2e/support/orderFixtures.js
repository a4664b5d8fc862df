// An open order page in the web version.
import {test as baseTest} from './fixtures.js';
import {signInOnWeb} from './webActions.js';

/** `openOrder(description, {section, isPro})` opens the order of a new account, and returns `{account, orderId, childIds}`. */
export const test = baseTest.extend({
  openOrder: ({page, server, createAccount}, use) =>
    use(async (description, {section = 'workLines', isPro} = {}) => {
      const account = await createAccount({isPro});
      const ids = await account.createOrder(description);
      await signInOnWeb(
        page,
        server,
        account,
        `/orders/${ids.orderId}?section=${section}`,
      );
      return {account, ...ids};
    }),
});
