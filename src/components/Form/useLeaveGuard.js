import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** Asks before the back button, a swipe or Android Back discards the input of `form`. */
const useLeaveGuard = form => {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, async ({data}) => {
    if (await form.confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });
};

export default useLeaveGuard;
