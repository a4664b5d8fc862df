import {useNavigation} from '@react-navigation/native';
import {useVisitFormat} from '@smetka/core/hooks/calendar/useVisitFormat';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, ListRow, SectionTitle} from '~components/Common';

const UpcomingVisits = ({rows}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndHours} = useVisitFormat();
  return (
    <>
      <SectionTitle
        title={t('today.upcoming')}
        action={{
          label: t('common.all'),
          onPress: () => navigation.navigate('Calendar'),
        }}
      />
      <ListCard testID="upcoming-visits">
        {rows.map(({id, visit, group: {order}}) => (
          <ListRow
            key={id}
            leading={<IconTile icon={CalendarClock} tone="info" />}
            title={order.title}
            subtitle={formatDayAndHours(visit)}
            onPress={() =>
              navigation.navigate('Order', {
                orderId: order.id,
                section: 'visits',
              })
            }
          />
        ))}
      </ListCard>
    </>
  );
};

export default UpcomingVisits;
