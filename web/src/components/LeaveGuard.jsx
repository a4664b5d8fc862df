import {useWindowEvent} from '@mantine/hooks';
import {useEffect, useEffectEvent} from 'react';
import {useBlocker} from 'react-router';

const isLeavingPage = ({currentLocation, nextLocation, historyAction}) =>
  historyAction === 'POP' || currentLocation.pathname !== nextLocation.pathname;

const NavigationBlocker = ({confirmLeave}) => {
  const blocker = useBlocker(isLeavingPage);
  const resolveNavigation = useEffectEvent(async () =>
    (await confirmLeave()) ? blocker.proceed() : blocker.reset(),
  );

  useWindowEvent('beforeunload', event => event.preventDefault());
  useEffect(() => {
    if (blocker.state === 'blocked') {
      resolveNavigation();
    }
  }, [blocker.state]);
  return null;
};

/** Asks before navigation or a reload discards the input of `form`. The form's `onSaved` can navigate freely. */
const LeaveGuard = ({form}) =>
  !form.formState.isSubmitting &&
  form.isDirty && <NavigationBlocker confirmLeave={form.confirmLeave} />;

export default LeaveGuard;
