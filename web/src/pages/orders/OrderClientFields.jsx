import {CloseButton} from '@mantine/core';
import {useOrderClientField} from '@smetka/core/hooks/orders/useOrderClientField';
import {Search, User} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import FieldRow from '../../components/fields/FieldRow';
import SuggestionField from '../../components/fields/SuggestionField';
import TextField from '../../components/fields/TextField';

/** Picks an existing client, or takes the name and phone of a new one. */
const OrderClientFields = ({form}) => {
  const {t} = useTranslation();
  const {
    isChosen,
    isNewClient,
    hint,
    suggestions,
    duplicateClient,
    chooseClient,
  } = useOrderClientField(form);
  const label = t('orders.client.label');

  const clearClient = () => {
    chooseClient(null);
    form.setFocus('client_name');
  };

  return (
    <>
      <FieldRow>
        <SuggestionField
          control={form.control}
          name="client_name"
          label={label}
          placeholder={t('orders.client.placeholder')}
          description={hint}
          readOnly={isChosen}
          leftSection={isChosen ? <User size={18} /> : <Search size={18} />}
          rightSection={
            isChosen && (
              <CloseButton
                aria-label={`${t('common.clear')}: ${label}`}
                onClick={clearClient}
              />
            )
          }
          rightSectionPointerEvents="all"
          suggestions={suggestions}
          onSelect={chooseClient}
        />
        {isNewClient && (
          <TextField
            control={form.control}
            name="client_phone"
            label={t('orders.client.phone')}
            placeholder={t('orders.form.optional')}
            inputMode="tel"
          />
        )}
      </FieldRow>
      {duplicateClient && (
        <Notice
          tone="warning"
          icon={User}
          action={
            <NoticeButton onClick={() => chooseClient(duplicateClient.id)}>
              {t('orders.client.useExisting')}
            </NoticeButton>
          }>
          {t('orders.client.duplicatePhone', {name: duplicateClient.name})}
        </Notice>
      )}
    </>
  );
};

export default OrderClientFields;
