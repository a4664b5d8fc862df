import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

/** Returns `callService(serviceFunction, ...args)`, which passes the signed-in API client as the first argument. */
export function useCallService() {
  const dispatch = useDispatch();
  return useCallback(
    (serviceFunction, ...args) =>
      dispatch(async (_dispatch, _getState, {account}) =>
        serviceFunction(account.api, ...args),
      ),
    [dispatch],
  );
}
