import {formatTime} from '@smetka/domain/dateFormats';
import {
  createLocalInstant,
  getLocalDate,
  getLocalTime,
} from '@smetka/domain/dates';
import Clock from 'lucide-react-native/icons/clock';
import DateTimeField from './DateTimeField';

const INITIAL_TIME = '09:00';

/** An HH:mm field. With `isOptional`, it can be cleared to null. */
const TimeField = props => (
  <DateTimeField
    mode="time"
    icon={Clock}
    formatValue={formatTime}
    convertToInstant={time =>
      createLocalInstant(getLocalDate(), time ?? INITIAL_TIME)
    }
    convertFromInstant={getLocalTime}
    {...props}
  />
);

export default TimeField;
