import {AppState} from 'react-native';

export const lifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
