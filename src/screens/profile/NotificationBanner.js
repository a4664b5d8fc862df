import {useNotificationIssue} from '@smetka/core/hooks/device/useNotificationIssue';
import BellOff from 'lucide-react-native/icons/bell-off';
import {Notice} from '~components/Common';

/** Explains why reminders would not arrive on time. Renders nothing when they will. */
const NotificationBanner = () => {
  const issue = useNotificationIssue();
  return issue && <Notice icon={BellOff} {...issue} />;
};

export default NotificationBanner;
