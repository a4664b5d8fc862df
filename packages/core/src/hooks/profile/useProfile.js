import {formatContact} from '@smetka/domain/contacts';
import {getIndustryName} from '@smetka/domain/industries';
import {getInitials} from '@smetka/domain/text';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  selectAccount,
  selectListedPriceItems,
} from '../../redux/selectors/recordSelectors.js';
import {useLogoUri} from '../documents/useLogoUri.js';

/** Returns the texts that describe the account. `initials` is empty until the business has a name. */
export function useProfile() {
  const {t, i18n} = useTranslation();
  const account = useSelector(selectAccount);
  const priceItemCount = useSelector(
    state => selectListedPriceItems(state).length,
  );
  const logoUri = useLogoUri();
  const name = account.business_name || account.legal_name;
  return {
    name: name || t('account.unnamed'),
    initials: name && getInitials(name),
    logoUri,
    contact: formatContact(account.contact),
    industryName: getIndustryName(account.industry, i18n.language),
    priceListSummary: t('priceList.itemCount', {count: priceItemCount}),
  };
}
