import {useOrder} from '@smetka/core/hooks/orders/useOrder';
import {useFormField} from '@smetka/core/hooks/useFormField';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {useState} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerButton} from '~components/Form';
import OrderPicker from './OrderPicker';

/** A form field that holds an order's id. With `isOptional`, it can be cleared to null. */
const OrderField = ({name, isOptional, placeholder, ...buttonProps}) => {
  const {t} = useTranslation();
  const {value, onChange, errorText} = useFormField(
    useFormContext().control,
    name,
  );
  const {row} = useOrder(value);
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = orderId => {
    setIsOpen(false);
    onChange(orderId);
  };

  return (
    <PickerButton
      {...buttonProps}
      icon={Briefcase}
      text={row?.group.order.title}
      placeholder={placeholder ?? t('orders.picker.title')}
      errorText={errorText}
      onPress={() => setIsOpen(true)}
      onClear={isOptional ? () => onChange(null) : undefined}>
      {isOpen && (
        <OrderPicker
          selectedId={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerButton>
  );
};

export default OrderField;
