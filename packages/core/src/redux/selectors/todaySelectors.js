// What only the Today screen derives from the records.
import {createSelector} from '@reduxjs/toolkit';
import {concatArrays} from '@smetka/domain/collections';
import {sumRecords} from '@smetka/domain/finance/transactions';
import {getStarterPriceItems} from '@smetka/domain/industries';
import {selectSettings} from '../reducers/settingsSlice.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {
  selectAccount,
  selectGroupChunks,
  selectListedOrderGroups,
  selectListedPriceItems,
} from './recordSelectors.js';

const MAX_NEW_ACCOUNT_ORDER_COUNT = 3;

const selectPeriodReceipts = createChunkedSelector(
  [
    selectGroupChunks,
    (_state, period) => period.startDate,
    (_state, period) => period.endDate,
  ],
  (groups, startDate, endDate) =>
    concatArrays(groups.map(group => group.receipts)).filter(
      ({date}) => date >= startDate && date <= endDate,
    ),
);

/** `(state, period)` returns the period's `receivedKopecks`, and its `paymentCount` without refunds. */
export const selectReceiptSummary = createSelector(
  [selectPeriodReceipts],
  receipts => ({
    receivedKopecks: sumRecords('receipts', receipts),
    paymentCount: receipts.filter(({kind}) => kind !== 'refund').length,
  }),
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
