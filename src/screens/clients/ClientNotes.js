import {useClientNotes} from '@smetka/core/hooks/clients/useClientNotes';
import Eye from 'lucide-react-native/icons/eye';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconLabel, TextButton} from '~components/Common';

const ClientNotes = ({client}) => {
  const {t} = useTranslation();
  const {hasNotes, isHidden, showNotes} = useClientNotes(client);
  if (!hasNotes) {
    return null;
  }
  if (isHidden) {
    return (
      <TextButton
        icon={Eye}
        label={t('clients.card.showNotes')}
        onPress={showNotes}
      />
    );
  }
  return (
    <Card style={styles.card}>
      {client.tags.length > 0 && (
        <IconLabel icon={Tag} text={client.tags.join(', ')} />
      )}
      {client.notes !== '' && (
        <IconLabel
          icon={StickyNote}
          color="text"
          text={client.notes}
          selectable
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({card: {gap: 8, paddingVertical: 13}});

export default ClientNotes;
