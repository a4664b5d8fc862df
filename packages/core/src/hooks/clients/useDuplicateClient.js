import {useSelector} from 'react-redux';
import {optionalPhoneSchema} from '../../forms/fieldSchemas.js';
import {selectListedClients} from '../../redux/selectors/recordSelectors.js';

/** Returns a client other than `editedClientId` whose phone is the typed `phoneText`, or undefined. */
export function useDuplicateClient(phoneText, editedClientId) {
  const clients = useSelector(selectListedClients);
  const phone = optionalPhoneSchema.safeParse(phoneText).data;
  return phone
    ? clients.find(
        client => client.phone === phone && client.id !== editedClientId,
      )
    : undefined;
}
