import {useWindowEvent} from '@mantine/hooks';
import {useEffect, useEffectEvent} from 'react';
import {useBlocker} from 'react-router';

/**
 * While mounted, lets the user leave the page only when `confirmLeave` resolves with true.
 * `isDiscardedBy(searchParams)` returns whether a new query string of the same page also discards the input.
 * A navigation with `state.isOptional` is cancelled without a question.
 */
const NavigationBlocker = ({confirmLeave, isDiscardedBy}) => {
  const blocker = useBlocker(
    ({currentLocation, nextLocation, historyAction}) =>
      historyAction === 'POP' ||
      currentLocation.pathname !== nextLocation.pathname ||
      Boolean(isDiscardedBy?.(new URLSearchParams(nextLocation.search))),
  );
  const resolveNavigation = useEffectEvent(async () =>
    !blocker.location.state?.isOptional && (await confirmLeave())
      ? blocker.proceed()
      : blocker.reset(),
  );

  useWindowEvent('beforeunload', event => event.preventDefault());
  useEffect(() => {
    if (blocker.state === 'blocked') {
      resolveNavigation();
    }
  }, [blocker.state]);

  return null;
};

export default NavigationBlocker;
