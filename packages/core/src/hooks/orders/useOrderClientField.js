import {sortBy} from '@smetka/domain/collections';
import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {searchClients} from '../../redux/selectors/clientSelectors.js';
import {
  selectClientsById,
  selectListedClients,
} from '../../redux/selectors/recordSelectors.js';
import {describeClient} from '../clients/clientTexts.js';
import {useDuplicateClient} from '../clients/useDuplicateClient.js';

const MAX_SUGGESTION_COUNT = 12;

/** The client of the order `form`: a typed name searches the clients, and becomes a new client unless one is chosen. */
export function useOrderClientField(form) {
  const {t} = useTranslation();
  const clients = useSelector(selectListedClients);
  const clientsById = useSelector(selectClientsById);
  const [clientId, name, phoneText] = useWatch({
    control: form.control,
    name: ['client_id', 'client_name', 'client_phone'],
  });
  // Newest first, with archived clients last.
  const sortedClients = useMemo(
    () =>
      sortBy(
        clients,
        client => `${client.archived ? 0 : 1}${client.created_at}`,
      ).reverse(),
    [clients],
  );
  const chosenClient = clientsById.get(clientId);
  const isChosen = clientId !== null;
  const isNewClient = !isChosen && (name.trim() !== '' || phoneText !== '');
  const duplicateClient = useDuplicateClient(phoneText);

  function listSuggestions() {
    return searchClients(sortedClients, name)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(client => ({
        value: client.id,
        label: client.name,
        description: describeClient(client, t),
      }));
  }

  function getHint() {
    if (isNewClient) {
      return t('orders.client.newHint');
    }
    const isAssigned =
      form.isNew || clientId !== form.formState.defaultValues.client_id;
    return chosenClient?.archived && isAssigned
      ? t('orders.client.unarchiveHint')
      : undefined;
  }

  /** Chooses the client `id`, or none for null. An address that the user typed stays. */
  function chooseClient(id) {
    const client = clientsById.get(id);
    const address = form.getValues('address');
    const isAddressReplaced =
      address.trim() === '' ||
      (form.isNew && address === chosenClient?.address);
    const values = {
      client_id: id,
      client_name: client?.name ?? '',
      client_phone: '',
      address: isAddressReplaced ? (client?.address ?? '') : address,
    };
    Object.entries(values).forEach(([field, value]) =>
      form.setValue(field, value, {shouldDirty: true}),
    );
    form.clearErrors(['client_name', 'client_phone']);
  }

  return {
    name,
    isChosen,
    isNewClient,
    hint: getHint(),
    suggestions: isChosen ? [] : listSuggestions(),
    duplicateClient,
    chooseClient,
  };
}
