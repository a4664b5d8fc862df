import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {createDocumentValuesSchema} from '../../forms/documentSchemas.js';
import {
  selectAccount,
  selectOrderGroup,
} from '../../redux/selectors/recordSelectors.js';
import {useChangesForm} from '../useChangesForm.js';
import {getDocumentTitle} from './documentItems.js';
import {describeBusinessNameField, describeField} from './partyFields.js';

const FIELD_TYPES = {
  business_name: 'text',
  address: 'text',
  start_date: 'optionalDate',
  deadline: 'optionalDate',
  contract_date: 'date',
  certificate_date: 'date',
};

/** Returns whether the form has a field for the missing value `code`. */
export const isEditableValue = code => code in FIELD_TYPES;

/** Edits the values `fieldNames` of a document. `onSaved` receives `request`. */
export function useDocumentValuesForm({request, fieldNames, onSaved}) {
  const {t} = useTranslation();
  const {getState} = useStore();
  // Fixed when the form opens, so that only the user's own edits are sent.
  const [{account, group}] = useState(() => ({
    account: selectAccount(getState()),
    group: selectOrderGroup(getState(), request.orderId),
  }));
  const values = {...group.order, business_name: account.business_name};

  const form = useChangesForm({
    schema: createDocumentValuesSchema(group.order),
    defaultValues: Object.fromEntries(
      fieldNames.map(name => [name, values[name]]),
    ),
    buildChanges: ({business_name, ...orderFields}) => [
      createUpdate('accounts', account, {business_name}),
      createUpdate('orders', group.order, orderFields),
    ],
    onSaved: () => onSaved(request),
  });

  const isNameOnly = fieldNames.every(name => name === 'business_name');
  return {
    form,
    title: isNameOnly
      ? t('documents.business.headerSection')
      : getDocumentTitle(request, group.order, t),
    hint:
      request.kind === 'contract' && !fieldNames.includes('contract_date')
        ? t('documents.values.blankHint')
        : null,
    fields: fieldNames.map(name =>
      name === 'business_name'
        ? describeBusinessNameField(t)
        : describeField(
            name,
            FIELD_TYPES[name],
            t(`documents.values.labels.${name}`),
          ),
    ),
  };
}
