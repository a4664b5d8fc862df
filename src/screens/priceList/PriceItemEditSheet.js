import {usePriceItemForm} from '@smetka/core/hooks/priceList/usePriceItemForm';
import {useTranslation} from 'react-i18next';
import {SyncStatusLabel} from '~components/Common';
import {
  AmountField,
  FieldRow,
  FormSheet,
  SuggestionChips,
  TextField,
  TitleField,
} from '~components/Form';

const PriceItemEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = usePriceItemForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  const {form, item} = editor;
  return (
    <FormSheet form={form} title={editor.title} onDelete={editor.deleteItem}>
      {item?.failed_entry && <SyncStatusLabel record={item} />}
      <TitleField
        name="name"
        nextName="unit"
        label={t('priceList.item.name')}
        autoFocus={form.isNew}
      />
      <FieldRow>
        <TextField
          name="unit"
          nextName="price_kopecks"
          label={t('priceList.item.unit')}
          autoCapitalize="none"
        />
        <AmountField
          name="price_kopecks"
          label={t('priceList.item.price')}
          autoFocus={!form.isNew}
        />
      </FieldRow>
      <SuggestionChips name="unit" suggestions={editor.unitSuggestions} />
      <TextField
        name="work_type"
        label={t('priceList.item.workType')}
        placeholder={t('priceList.noWorkType')}
      />
      <SuggestionChips
        name="work_type"
        suggestions={editor.workTypeSuggestions}
      />
    </FormSheet>
  );
};

export default PriceItemEditSheet;
