import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // The default probe is a Google host, and `configure` drops the listeners added before it.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });

  return {
    addListener(listener) {
      let wasOnline = null;
      // netinfo also reports changes of signal, and null while a probe is running.
      return NetInfo.addEventListener(({isInternetReachable: isOnline}) => {
        if (typeof isOnline === 'boolean' && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
