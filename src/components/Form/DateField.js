import {useFormat} from '@smetka/core/hooks/useFormat';
import {createLocalInstant, getLocalDate} from '@smetka/domain/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import DateTimeField from './DateTimeField';

/** A YYYY-MM-DD field. With `isOptional`, it can be cleared to null. */
const DateField = props => {
  const {today, formatDateWithDayName} = useFormat();
  return (
    <DateTimeField
      mode="date"
      icon={Calendar}
      formatValue={formatDateWithDayName}
      convertToInstant={date => createLocalInstant(date ?? today, '12:00')}
      convertFromInstant={getLocalDate}
      {...props}
    />
  );
};

export default DateField;
