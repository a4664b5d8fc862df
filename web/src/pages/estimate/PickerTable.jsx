import {Checkbox, TextInput} from '@mantine/core';
import {quantitySchema} from '@smetka/core/forms/fieldSchemas';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {useTranslation} from 'react-i18next';
import DataTable from '../../components/DataTable';

/** The price items of `picker`, the result of useWorkLinePicker. Ticking an item or typing its quantity picks it. */
const PickerTable = ({
  picker: {items, quantitiesById, setQuantity},
  maxHeight,
}) => {
  const {t} = useTranslation();
  const {formatUnitPrice} = useLineFormat();
  const toggleItem = item =>
    setQuantity(item, quantitiesById.has(item.id) ? null : '1');

  const renderName = item => (
    <Checkbox
      label={item.name}
      description={formatUnitPrice(item)}
      checked={quantitiesById.has(item.id)}
      onChange={() => toggleItem(item)}
    />
  );
  const renderQuantity = item => {
    const qty = quantitiesById.get(item.id) ?? '';
    return (
      <TextInput
        aria-label={`${t('estimate.line.quantity')}: ${item.name}`}
        inputMode="decimal"
        autoComplete="off"
        placeholder={item.unit}
        value={qty}
        error={qty !== '' && !quantitySchema.safeParse(qty).success}
        onFocus={event => event.target.select()}
        onChange={event => setQuantity(item, event.target.value || null)}
      />
    );
  };

  return (
    <DataTable
      label={t('priceList.title')}
      rows={items}
      columns={[
        {key: 'name', title: t('estimate.line.title'), renderCell: renderName},
        {
          key: 'qty',
          title: t('estimate.table.quantity'),
          width: 104,
          renderCell: renderQuantity,
        },
      ]}
      maxHeight={maxHeight}
    />
  );
};

export default PickerTable;
