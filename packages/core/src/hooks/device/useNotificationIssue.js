import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectHasPlans} from '../../redux/selectors/deviceSelectors.js';
import {useAdapters} from '../useAdapters.js';
import {useDeviceStatus} from './useDeviceStatus.js';

/** Returns why reminders would not arrive on time, as `{text, actionLabel, onPress}`, or null. */
export function useNotificationIssue() {
  const {t} = useTranslation();
  const {notifications} = useAdapters();
  const hasPlans = useSelector(selectHasPlans);

  const readIssue = useCallback(async () => {
    const status = await notifications.getPermissionStatus();
    if (status !== 'granted') {
      return status;
    }
    return (await notifications.canScheduleExactly()) ? null : 'inexact';
  }, [notifications]);
  const [issue, runAction] = useDeviceStatus(readIssue);

  // A phone that only downloads its plans has never been asked for the permission.
  if (!issue || (issue === 'undetermined' && !hasPlans)) {
    return null;
  }
  const actionsByIssue = {
    undetermined: notifications.requestPermission,
    denied: notifications.openSettings,
    inexact: notifications.openAlarmSettings,
  };
  return {
    text: t(`device.notificationIssues.${issue}`),
    actionLabel: t(
      issue === 'undetermined' ? 'device.allow' : 'common.openSettings',
    ),
    onPress: () => runAction(actionsByIssue[issue]),
  };
}
