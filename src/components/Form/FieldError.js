import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {IconLabel} from '~components/Common';

const FieldError = ({text}) =>
  text ? (
    <IconLabel
      icon={CircleAlert}
      color="danger"
      text={text}
      role="alert"
      aria-live="polite"
    />
  ) : null;

export default FieldError;
