import {useNavigation} from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {
  EmptyPlaceholder,
  IconTile,
  ListCard,
  ListRow,
  TextButton,
} from '~components/Common';

/** A day without visits and tasks. With orders it is compact, so that the next visits and the money stay in view. */
const TodayPlaceholder = ({emptyState, onCreateOrder}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (emptyState === 'noOrders') {
    return (
      <EmptyPlaceholder
        icon={CalendarCheck}
        title={t('today.empty.title')}
        message={t('today.empty.noOrders')}
        action={{
          label: t('today.empty.createOrder'),
          icon: Plus,
          onPress: onCreateOrder,
        }}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={CalendarCheck} tone="warning" />}
        title={t('today.empty.title')}
        subtitle={t('today.empty.noPlans')}
      />
      <TextButton
        icon={Plus}
        label={t('today.empty.planVisit')}
        onPress={() => navigation.navigate('VisitEdit', {})}
      />
    </ListCard>
  );
};

export default TodayPlaceholder;
