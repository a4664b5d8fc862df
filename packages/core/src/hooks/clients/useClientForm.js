import {formatContact} from '@smetka/domain/contacts';
import {TABLES} from '@smetka/domain/tables';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {clientSchema} from '../../forms/clientSchema.js';
import {getPartyDetailsValues} from '../../forms/partySchemas.js';
import {selectClientTags} from '../../redux/selectors/clientSelectors.js';
import {selectClientsById} from '../../redux/selectors/recordSelectors.js';
import {useRecordForm} from '../useRecordForm.js';
import {useDuplicateClient} from './useDuplicateClient.js';

const getFormValues = (client = TABLES.clients.defaults) => ({
  name: client.name ?? '',
  phone: client.phone ? formatContact(client.phone) : '',
  address: client.address,
  tags: client.tags,
  notes: client.notes,
  ...getPartyDetailsValues(client),
});

/** The client editor. `duplicateClient` is only a warning, because relatives and colleagues can share a phone. */
export function useClientForm({clientId, onSaved}) {
  const {t} = useTranslation();
  const client = useSelector(state => selectClientsById(state).get(clientId));
  const form = useRecordForm({
    table: 'clients',
    record: client,
    schema: clientSchema,
    getFormValues,
    onSaved,
  });
  const phoneText = useWatch({control: form.control, name: 'phone'});
  return {
    form,
    title: t(form.isNew ? 'clients.form.newTitle' : 'clients.form.editTitle'),
    tagSuggestions: useSelector(selectClientTags),
    duplicateClient: useDuplicateClient(phoneText, form.recordId),
  };
}
