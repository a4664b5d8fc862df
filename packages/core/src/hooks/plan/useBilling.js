import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {
  listBillingInvoices,
  listBillingPlans,
} from '../../services/billingService.js';
import {useServerData} from '../useServerData.js';

async function loadBilling(api) {
  const [offer, {invoices}] = await Promise.all([
    listBillingPlans(api),
    listBillingInvoices(api),
  ]);
  return {offer, invoices};
}

/** Loads the prices and the invoices. `selectedInvoice` starts as the newest invoice, when that is unpaid. */
export function useBilling() {
  const {data, errorCode, reloadData} = useServerData(loadBilling);
  const proUntil = useSelector(state => selectAccount(state)?.pro_until);
  const loadedProUntilRef = useRef(proUntil);
  // Undefined until the invoices load, and null while the purchase form is open.
  const [selection, selectInvoice] = useState();
  const invoices = data?.invoices ?? [];

  if (data && selection === undefined) {
    selectInvoice(invoices[0]?.status === 'pending' ? invoices[0] : null);
  }

  // Invoices are not synced, but a confirmed payment changes the account.
  useEffect(() => {
    if (loadedProUntilRef.current !== proUntil) {
      loadedProUntilRef.current = proUntil;
      reloadData();
    }
  }, [proUntil, reloadData]);

  function handleInvoiceIssued(invoice) {
    selectInvoice(invoice);
    reloadData();
  }

  return {
    offer: data?.offer,
    invoices,
    errorCode,
    reloadData,
    selectedInvoice: invoices.find(({id}) => id === selection?.id) ?? selection,
    selectInvoice,
    handleInvoiceIssued,
  };
}
