import {useClientForm} from '@smetka/core/hooks/clients/useClientForm';
import {User} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link, useNavigate} from 'react-router';
import FormModal from '../../components/FormModal';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import FieldRow from '../../components/fields/FieldRow';
import MultilineField from '../../components/fields/MultilineField';
import TagsField from '../../components/fields/TagsField';
import TextField from '../../components/fields/TextField';
import ClientDetailsFields from '../documents/ClientDetailsFields';

/** A new client opens its page. */
const ClientModal = ({clientId, onClose}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const handleSaved = savedId => {
    onClose();
    if (!clientId) {
      navigate(`/clients/${savedId}`);
    }
  };
  const {form, title, tagSuggestions, duplicateClient} = useClientForm({
    clientId,
    onSaved: handleSaved,
  });
  const {control} = form;

  return (
    <FormModal form={form} title={title} size={600} onClose={onClose}>
      <FieldRow>
        <TextField
          control={control}
          name="name"
          label={t('clients.form.name')}
          placeholder={t('clients.form.namePlaceholder')}
        />
        <TextField
          control={control}
          name="phone"
          label={t('clients.form.phone')}
          placeholder={t('orders.form.optional')}
          inputMode="tel"
        />
      </FieldRow>
      {duplicateClient && (
        <Notice
          tone="warning"
          icon={User}
          action={
            <NoticeButton
              component={Link}
              to={`/clients/${duplicateClient.id}`}
              target="_blank">
              {t('clients.form.openDuplicate')}
            </NoticeButton>
          }>
          {t('orders.client.duplicatePhone', {name: duplicateClient.name})}
        </Notice>
      )}
      <TextField
        control={control}
        name="address"
        label={t('orders.form.address')}
        placeholder={t('orders.form.addressPlaceholder')}
      />
      <TagsField control={control} name="tags" suggestions={tagSuggestions} />
      <MultilineField
        control={control}
        name="notes"
        label={t('orders.form.notes')}
        placeholder={t('orders.form.notesPlaceholder')}
      />
      <ClientDetailsFields control={control} />
    </FormModal>
  );
};

export default ClientModal;
