import {useNavigation} from '@react-navigation/native';
import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import {getLocalDate} from '@smetka/domain/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardSegment,
  IconTile,
  ListRow,
  SyncStatusLabel,
} from '~components/Common';

const OrderVisitRow = ({visit, isPast, isFirst, isLast}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay, formatHours} = useVisitFormat();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={
          <IconTile
            icon={isPast ? CalendarCheck : CalendarClock}
            tone={isPast ? 'neutral' : 'info'}
          />
        }
        title={formatDay(getLocalDate(visit.starts_at))}
        titleColor={isPast ? 'secondaryText' : 'text'}
        subtitle={formatHours(visit)}
        detail={isPast ? t('visits.past') : null}
        hasChevron
        onPress={() =>
          navigation.navigate('VisitEdit', {
            orderId: visit.order_id,
            visitId: visit.id,
          })
        }>
        <SyncStatusLabel record={visit} />
      </ListRow>
    </CardSegment>
  );
};

export default memo(OrderVisitRow);
