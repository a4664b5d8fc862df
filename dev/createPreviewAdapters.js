// The browser stand-ins, with the real push gateway and a switch that cuts the connection.
import {createSocketPushGateway} from '@smetka/core/services/socketPushGateway';
import {getAdapter} from 'axios';
import {createBrowserStandIns} from './standIns/createBrowserStandIns.js';

export function createPreviewAdapters() {
  const apiUrl = window.location.origin;
  const standIns = createBrowserStandIns({apiUrl});
  const {files, connectivity} = standIns;
  let isOffline = false;

  const requireConnection = sendRequest => async request => {
    if (isOffline) {
      throw new Error('The preview is switched offline');
    }
    return sendRequest(request);
  };
  files.uploadFile = requireConnection(files.uploadFile.bind(files));
  files.downloadFile = requireConnection(files.downloadFile.bind(files));

  return {
    ...standIns,
    pushGateway: createSocketPushGateway(apiUrl),
    httpAdapter: requireConnection(getAdapter('xhr')),
    setOffline(value) {
      isOffline = value;
      connectivity.setOnline(!value);
    },
  };
}
