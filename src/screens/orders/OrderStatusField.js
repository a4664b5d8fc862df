import {useFeedback} from '@smetka/core/hooks/useFeedback';
import {useFormField} from '@smetka/core/hooks/useFormField';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerButton} from '~components/Form';

const OrderStatusField = ({options}) => {
  const {t} = useTranslation();
  const {chooseOption} = useFeedback();
  const {value, onChange} = useFormField(useFormContext().control, 'status');
  const label = t('orders.form.status');

  const handlePress = async () => {
    const status = await chooseOption({
      title: label,
      options: options.map(option => ({
        ...option,
        isSelected: option.value === value,
      })),
    });
    onChange(status ?? value);
  };

  return (
    <PickerButton
      label={label}
      icon={CircleDot}
      text={t(`common.orderStatus.${value}`)}
      onPress={handlePress}
    />
  );
};

export default OrderStatusField;
