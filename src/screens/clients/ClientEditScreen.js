import {useClientForm} from '@smetka/core/hooks/clients/useClientForm';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components/Common';
import {FormScreen, TagsField, TextField} from '~components/Form';
import ClientDetailsFields from '~screens/documents/ClientDetailsFields';

const ClientEditScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const {form, title, tagSuggestions, duplicateClient} = useClientForm({
    clientId: params?.clientId,
    onSaved: clientId =>
      params?.clientId
        ? navigation.goBack()
        : navigation.replace('Client', {clientId}),
  });
  return (
    <FormScreen form={form} title={title}>
      <TextField
        name="name"
        nextName="phone"
        label={t('clients.form.name')}
        placeholder={t('clients.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={form.isNew}
      />
      <TextField
        name="phone"
        nextName="address"
        label={t('clients.form.phone')}
        placeholder={t('orders.form.optional')}
        inputMode="tel"
      />
      {duplicateClient && (
        <Notice
          icon={User}
          text={t('orders.client.duplicatePhone', {name: duplicateClient.name})}
          actionLabel={t('clients.form.openDuplicate')}
          onPress={() =>
            navigation.navigate('Client', {clientId: duplicateClient.id})
          }
        />
      )}
      <TextField
        name="address"
        label={t('orders.form.address')}
        placeholder={t('orders.form.addressPlaceholder')}
      />
      <TagsField name="tags" suggestions={tagSuggestions} />
      <TextField
        name="notes"
        label={t('orders.form.notes')}
        placeholder={t('orders.form.notesPlaceholder')}
        multiline
      />
      <ClientDetailsFields />
    </FormScreen>
  );
};

export default ClientEditScreen;
