import {useCallback, useEffect, useState} from 'react';
import {useCallService} from './useCallService.js';

/**
 * Loads data that exists only on the server, such as the signed-in devices.
 * Returns `{data, errorCode, isLoading, reloadData}`. `data` is null until the first success.
 */
export function useServerData(serviceFunction) {
  const callService = useCallService();
  const [state, setState] = useState({
    data: null,
    errorCode: null,
    isLoading: true,
  });

  const reloadData = useCallback(async () => {
    setState(current => ({...current, errorCode: null, isLoading: true}));
    try {
      setState({
        data: await callService(serviceFunction),
        errorCode: null,
        isLoading: false,
      });
    } catch (error) {
      setState(current => ({
        ...current,
        errorCode: error.code ?? 'unknown',
        isLoading: false,
      }));
    }
  }, [callService, serviceFunction]);

  useEffect(() => {
    reloadData();
  }, [reloadData]);

  return {...state, reloadData};
}
