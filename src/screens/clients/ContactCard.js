import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import {formatContact} from '@smetka/domain/contacts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Avatar,
  Card,
  IconLabel,
  SyncStatusLabel,
  ThemedText,
  Touchable,
} from '~components/Common';

const ContactCard = ({client, onEdit}) => {
  const {t} = useTranslation();
  const {callPhone, openDirections} = useLinkActions();
  const {name, phone, address} = client;
  const callClient = () => callPhone(phone);
  const buttons = [
    phone && {label: t('common.call'), icon: Phone, onPress: callClient},
    address && {
      label: t('common.directions'),
      icon: Navigation,
      onPress: () => openDirections(address),
    },
    !phone &&
      !address && {
        label: t('clients.card.addContacts'),
        icon: Plus,
        onPress: onEdit,
      },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Touchable onPress={phone ? callClient : onEdit} style={styles.identity}>
        <Avatar name={name} isLarge />
        <View style={styles.texts}>
          <ThemedText variant="heading">{name}</ThemedText>
          {phone && (
            <ThemedText color="secondaryText">
              {formatContact(phone)}
            </ThemedText>
          )}
        </View>
      </Touchable>
      {address !== '' && <IconLabel icon={MapPin} text={address} selectable />}
      <SyncStatusLabel record={client} />
      <View style={styles.buttons}>
        {buttons.map(button => (
          <ActionButton
            key={button.label}
            isCompact
            variant="secondary"
            {...button}
            style={styles.button}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 12},
  identity: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1, gap: 2},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  button: {flexGrow: 1, flexShrink: 1, minWidth: '45%'},
});

export default ContactCard;
