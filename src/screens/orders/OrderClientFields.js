import {useOrderClientField} from '@smetka/core/hooks/orders/useOrderClientField';
import User from 'lucide-react-native/icons/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '~components/Common';
import {PickerButton, SuggestionTiles, TextField} from '~components/Form';

/** Picks an existing client, or takes the name and phone of a new one. */
const OrderClientFields = ({form}) => {
  const {t} = useTranslation();
  const {
    name,
    isChosen,
    isNewClient,
    hint,
    suggestions,
    duplicateClient,
    chooseClient,
  } = useOrderClientField(form);
  const [wasCleared, setWasCleared] = useState(false);
  const label = t('orders.client.label');

  const clearClient = () => {
    setWasCleared(true);
    chooseClient(null);
  };

  if (isChosen) {
    return (
      <PickerButton
        label={label}
        icon={User}
        text={name}
        hint={hint}
        onPress={clearClient}
        onClear={clearClient}
      />
    );
  }
  return (
    <>
      <TextField
        name="client_name"
        nextName={isNewClient ? 'client_phone' : 'address'}
        label={label}
        placeholder={t('orders.client.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={wasCleared}
      />
      <SuggestionTiles suggestions={suggestions} onSelect={chooseClient} />
      {isNewClient && (
        <TextField
          name="client_phone"
          nextName="address"
          label={t('orders.client.phone')}
          placeholder={t('orders.form.optional')}
          hint={hint}
          inputMode="tel"
        />
      )}
      {duplicateClient && (
        <Notice
          icon={User}
          text={t('orders.client.duplicatePhone', {name: duplicateClient.name})}
          actionLabel={t('orders.client.useExisting')}
          onPress={() => chooseClient(duplicateClient.id)}
        />
      )}
    </>
  );
};

export default OrderClientFields;
