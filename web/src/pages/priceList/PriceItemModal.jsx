import {usePriceItemForm} from '@smetka/core/hooks/priceList/usePriceItemForm';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import AmountField from '../../components/fields/AmountField';
import FieldRow from '../../components/fields/FieldRow';
import TextField from '../../components/fields/TextField';

const PriceItemModal = ({onClose, ...parameters}) => {
  const {t} = useTranslation();
  const editor = usePriceItemForm({...parameters, onClose});
  const {form, item} = editor;
  const {control} = form;
  return (
    <FormModal
      form={form}
      title={editor.title}
      onClose={onClose}
      onDelete={editor.deleteItem}>
      {item?.failed_entry && <SyncStatusLabel record={item} />}
      <TextField
        control={control}
        name="name"
        label={t('priceList.item.name')}
      />
      <FieldRow>
        <TextField
          control={control}
          name="unit"
          label={t('priceList.item.unit')}
          suggestions={editor.unitSuggestions}
        />
        <AmountField
          control={control}
          name="price_kopecks"
          label={t('priceList.item.price')}
          data-autofocus={form.isNew ? undefined : ''}
          onFocus={event => event.target.select()}
        />
      </FieldRow>
      <TextField
        control={control}
        name="work_type"
        label={t('priceList.item.workType')}
        placeholder={t('priceList.noWorkType')}
        suggestions={editor.workTypeSuggestions}
        filter={({options}) => options}
      />
    </FormModal>
  );
};

export default PriceItemModal;
