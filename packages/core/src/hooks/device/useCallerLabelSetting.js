import {useTranslation} from 'react-i18next';
import {useAdapters} from '../useAdapters.js';
import {useDeviceStatus} from './useDeviceStatus.js';
import {useProToggle} from './useProToggle.js';

const ACTION_KEYS = {
  screening_role: 'device.allow',
  notifications: 'device.allow',
  contacts: 'device.allow',
  overlay: 'common.openSettings',
  call_directory: 'common.openSettings',
};

/** Returns the toggle, and one of `issues` (`{text, actionLabel?, onPress?}`) per missing role or permission. */
export function useCallerLabelSetting() {
  const {t} = useTranslation();
  const {callerLabels} = useAdapters();
  const [requirements, runAction] = useDeviceStatus(
    callerLabels.getMissingRequirements,
  );
  // Nothing is requested yet: the user reads why each requirement is needed, then presses it.
  const toggle = useProToggle('isCallerLabelEnabled');

  const describeRequirement = requirement => ({
    text: t(`device.requirements.${requirement}`),
    ...(ACTION_KEYS[requirement] && {
      actionLabel: t(ACTION_KEYS[requirement]),
      onPress: () =>
        runAction(() => callerLabels.requestRequirement(requirement)),
    }),
  });

  return {
    ...toggle,
    issues:
      toggle.isEnabled && requirements
        ? requirements.map(describeRequirement)
        : [],
  };
}
