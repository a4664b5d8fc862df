// What only the Today screen derives from the records.
import {createSelector} from '@reduxjs/toolkit';
import {getStarterPriceItems} from '@smetka/domain/industries';
import {selectSettings} from '../reducers/settingsSlice.js';
import {
  listCountedTransactions,
  selectUnsortedTransactions,
} from './financeSelectors.js';
import {
  selectAccount,
  selectListedOrderGroups,
  selectListedPriceItems,
} from './recordSelectors.js';

const MAX_NEW_ACCOUNT_ORDER_COUNT = 3;

/** `(state, period)` returns the number of the period's receipts, without refunds. */
export const selectPaymentCount = createSelector(
  [selectUnsortedTransactions],
  transactions =>
    listCountedTransactions(transactions).filter(
      ({table, record}) => table === 'receipts' && record.kind !== 'refund',
    ).length,
);

const selectIsStarterPriceList = createSelector(
  [selectAccount, selectListedPriceItems],
  (account, items) => {
    if (!account?.industry) {
      return false;
    }
    const starterItems = getStarterPriceItems(
      account.industry,
      account.language,
    );
    return (
      items.length === starterItems.length &&
      starterItems.every(({name, price_kopecks}) =>
        items.some(
          item => item.name === name && item.price_kopecks === price_kopecks,
        ),
      )
    );
  },
);

/** Returns the `{id, key}` of each first step that a new account has neither done nor dismissed. */
export const selectFirstSteps = createSelector(
  [
    selectAccount,
    state =>
      selectListedOrderGroups(state).length <= MAX_NEW_ACCOUNT_ORDER_COUNT,
    selectIsStarterPriceList,
    state => selectSettings(state).dismissedStepIds,
  ],
  (account, isNewAccount, isStarterPriceList, dismissedStepIds) => {
    if (!account || !isNewAccount) {
      return [];
    }
    return [
      isStarterPriceList && 'prices',
      !(account.business_name && account.business_phone) && 'business',
    ]
      .filter(Boolean)
      .map(key => ({id: `${account.id}/${key}`, key}))
      .filter(({id}) => !dismissedStepIds.includes(id));
  },
);
