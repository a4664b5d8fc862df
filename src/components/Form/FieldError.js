import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {IconLabel} from '~components/Common';

const FieldError = ({text}) => {
  // Neither VoiceOver nor TalkBack announces a new element for its alert role.
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return text ? (
    <IconLabel icon={CircleAlert} color="danger" text={text} role="alert" />
  ) : null;
};

export default FieldError;
