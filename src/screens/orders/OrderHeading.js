import {useNavigation} from '@react-navigation/native';
import {useNextVisitText} from '@smetka/core/hooks/orders/useNextVisitText';
import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import {useProfitVisibility} from '@smetka/core/hooks/useProfitVisibility';
import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  IconButton,
  IconLabel,
  SyncStatusLabel,
  ThemedText,
  Touchable,
} from '~components/Common';
import useIsNarrow from '~hooks/useIsNarrow';
import useTheme from '~theme/useTheme';

const LONG_TITLE_LENGTH = 50;

/** The part of the card's header that scrolls away. Its top lies under the rounded corners of OrderTopBar. */
const OrderHeading = ({row}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {callPhone, openDirections} = useLinkActions();
  const {clientName, scheduleText} = useOrderDetails(row);
  const visitText = useNextVisitText(row.group);
  const {isProfitHidden} = useProfitVisibility();
  const isNarrow = useIsNarrow();
  const {client} = row;
  const {order} = row.group;
  const address = order.address || client?.address;
  const details = [
    {key: 'address', icon: MapPin, text: address},
    {key: 'schedule', icon: Calendar, text: scheduleText},
    {key: 'visit', icon: CalendarClock, text: !scheduleText && visitText},
    {key: 'tags', icon: Tag, text: !isProfitHidden && order.tags.join(', ')},
  ].filter(({text}) => text);
  return (
    <View style={[styles.heading, {backgroundColor: colors.header}]}>
      <ThemedText
        variant={order.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        color="headerText"
        role="heading">
        {order.title}
      </ThemedText>
      <View style={styles.row}>
        <View style={styles.details}>
          <Touchable
            aria-label={`${t('orders.client.label')}: ${clientName}`}
            disabled={!client}
            onPress={() => navigation.navigate('Client', {clientId: client.id})}
            style={styles.client}>
            <View style={styles.clientName}>
              <IconLabel
                icon={User}
                color="headerSecondaryText"
                text={clientName}
                numberOfLines={2}
              />
            </View>
            {client && (
              <View>
                <ChevronRight size={14} color={colors.headerSecondaryText} />
              </View>
            )}
          </Touchable>
          <View style={styles.labels}>
            {details.map(({key, ...detail}) => (
              <IconLabel key={key} color="headerSecondaryText" {...detail} />
            ))}
            {order.sync_status === 'pending' && (
              <SyncStatusLabel record={order} color="accent" />
            )}
          </View>
        </View>
        <View style={[styles.buttons, !isNarrow && styles.row]}>
          {client?.phone && (
            <IconButton
              icon={Phone}
              variant="headerRound"
              label={t('common.call')}
              onPress={() => callPhone(client.phone)}
            />
          )}
          {Boolean(address) && (
            <IconButton
              icon={Navigation}
              variant="headerRound"
              label={t('common.directions')}
              onPress={() => openDirections(address)}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    paddingTop: RADII.header,
    paddingHorizontal: 20,
    paddingBottom: 8,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  buttons: {gap: 8, paddingVertical: 8},
  details: {flex: 1, paddingBottom: 10},
  client: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  clientName: {flexShrink: 1},
  // Overlaps the client's touch target, so that all lines are evenly spaced.
  labels: {gap: 3, marginTop: -10, pointerEvents: 'none'},
});

export default OrderHeading;
