import {useSelector} from 'react-redux';
import {selectIsDownloading} from '../../redux/reducers/replicaSlice.js';
import {selectClientOrderRows} from '../../redux/selectors/clientSelectors.js';
import {selectClientsById} from '../../redux/selectors/recordSelectors.js';

/** `client` is undefined when it is deleted, or when the first download has not reached it yet. */
export function useClient(clientId) {
  return {
    client: useSelector(state => selectClientsById(state).get(clientId)),
    orderRows: useSelector(state => selectClientOrderRows(state, clientId)),
    isDownloading: useSelector(selectIsDownloading),
  };
}
