import {formatContact} from '@smetka/domain/contacts';
import {PRO_FIELDS} from '@smetka/domain/plan';
import {TABLES} from '@smetka/domain/tables';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  BUSINESS_DETAILS_SHAPE,
  businessDetailsSchema,
} from '../../forms/partySchemas.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectAccount} from '../../redux/selectors/recordSelectors.js';
import {useRecordForm} from '../useRecordForm.js';
import {listBusinessSections, listHeaderFields} from './partyFields.js';

function getFormValues(account) {
  return {
    ...Object.fromEntries(
      Object.keys(BUSINESS_DETAILS_SHAPE).map(name => [name, account[name]]),
    ),
    business_phone: formatContact(account.business_phone ?? ''),
    warranty_months: String(account.warranty_months ?? ''),
  };
}

/** On the free plan, `sections` hold a Pro field only when it already has a value. */
export function useBusinessDetailsForm({onSaved}) {
  const {t} = useTranslation();
  const account = useSelector(selectAccount);
  const isPro = useSelector(selectIsPro);
  const form = useRecordForm({
    table: 'accounts',
    record: account,
    schema: businessDetailsSchema,
    getFormValues,
    onSaved,
  });
  const legalForm = useWatch({control: form.control, name: 'legal_form'});

  const isEditable = ({name}) =>
    isPro ||
    !PRO_FIELDS.accounts.includes(name) ||
    account[name] !== TABLES.accounts.defaults[name];
  const sections = listBusinessSections(t, legalForm)
    .map(section => ({...section, fields: section.fields.filter(isEditable)}))
    .filter(({fields}) => fields.length > 0);
  return {form, headerFields: listHeaderFields(t), sections};
}
