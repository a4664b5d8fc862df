import {useTranslation} from 'react-i18next';
import {useAdapters} from '../useAdapters.js';
import {useDeviceStatus} from './useDeviceStatus.js';
import {useProToggle} from './useProToggle.js';

/** Returns the toggle, and its `issues` as `{text, actionLabel, onPress}`. */
export function usePhoneCalendarSetting() {
  const {t} = useTranslation();
  const {phoneCalendar, links} = useAdapters();
  const [status, runAction] = useDeviceStatus(
    phoneCalendar.getPermissionStatus,
  );
  const toggle = useProToggle('isPhoneCalendarEnabled', () =>
    runAction(phoneCalendar.requestPermission),
  );

  const deniedIssue = {
    text: t('device.calendarDenied'),
    actionLabel: t('common.openSettings'),
    onPress: () => runAction(links.openSettings),
  };
  return {
    ...toggle,
    issues: toggle.isEnabled && status === 'denied' ? [deniedIssue] : [],
  };
}
