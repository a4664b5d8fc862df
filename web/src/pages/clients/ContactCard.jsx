import {Button, Group, Stack} from '@mantine/core';
import {useClientNotes} from '@smetka/core/hooks/clients/useClientNotes';
import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import {formatContact} from '@smetka/domain/contacts';
import {
  Eye,
  MapPin,
  Navigation,
  Phone,
  Plus,
  StickyNote,
  Tag,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import DetailLine from '../../components/DetailLine';
import ListRow from '../../components/ListRow';

const ContactCard = ({client, onEdit}) => {
  const {t} = useTranslation();
  const {callPhone, openDirections} = useLinkActions();
  const {hasNotes, isHidden, showNotes} = useClientNotes(client);
  const {name, phone, address} = client;
  const buttons = [
    phone && {
      label: t('common.call'),
      icon: Phone,
      onClick: () => callPhone(phone),
    },
    address && {
      label: t('common.directions'),
      icon: Navigation,
      onClick: () => openDirections(address),
    },
    !phone &&
      !address && {
        label: t('clients.card.addContacts'),
        icon: Plus,
        onClick: onEdit,
      },
    hasNotes &&
      isHidden && {
        label: t('clients.card.showNotes'),
        icon: Eye,
        onClick: showNotes,
      },
  ].filter(Boolean);

  return (
    <Card pt={6}>
      <ListRow
        leading={<Avatar name={name} size={48} />}
        title={name}
        subtitle={phone && formatContact(phone)}
      />
      <Stack gap={10} mt={4}>
        <DetailLine icon={MapPin} text={address} />
        {!isHidden && (
          <>
            <DetailLine icon={Tag} text={client.tags.join(', ')} />
            <DetailLine icon={StickyNote} text={client.notes} />
          </>
        )}
        <Group gap={8} mt={4}>
          {buttons.map(({label, icon: Icon, onClick}) => (
            <Button
              key={label}
              variant="default"
              size="sm"
              flex="1 1 auto"
              leftSection={<Icon size={16} />}
              onClick={onClick}>
              {label}
            </Button>
          ))}
        </Group>
      </Stack>
    </Card>
  );
};

export default ContactCard;
