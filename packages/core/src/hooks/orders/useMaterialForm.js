import {UNITS} from '@smetka/domain/industries/units';
import {calculateLineKopecks} from '@smetka/domain/money';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector, useStore} from 'react-redux';
import {amountSchema, quantitySchema} from '../../forms/fieldSchemas.js';
import {materialSchema} from '../../forms/orderSchemas.js';
import {
  selectOrderGroups,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useFormat} from '../useFormat.js';
import {useRecordForm} from '../useRecordForm.js';
import {
  buildMaterialHistory,
  searchMaterialHistory,
} from './materialHistory.js';

/** The material editor. The client's price and the not-yet-bought flag stay hidden until `expandForm`, unless they are in use. */
export function useMaterialForm({orderId, materialId, onClose}) {
  const {t} = useTranslation();
  const store = useStore();
  const {language, today, formatAmount, formatAmountInput, formatDecimal} =
    useFormat();
  const material = useSelector(state =>
    selectRecord(state, 'materials', {id: materialId, order_id: orderId}),
  );
  const [history] = useState(() =>
    material ? [] : buildMaterialHistory(selectOrderGroups(store.getState())),
  );
  const [appliedName, setAppliedName] = useState(null);

  const form = useRecordForm({
    table: 'materials',
    record: material,
    newFields: {order_id: orderId},
    schema: materialSchema,
    getFormValues: values => ({
      name: values?.name ?? '',
      qty: formatDecimal(values?.qty ?? 1),
      unit: values?.unit ?? UNITS.piece[language],
      unit_cost_kopecks: formatAmountInput(values?.unit_cost_kopecks),
      date: values?.date ?? today,
      client_price_kopecks: formatAmountInput(values?.client_price_kopecks),
      is_planned: values?.is_purchased === false,
    }),
    onSaved: () => onClose(),
  });
  const deleteRecord = useEditorDelete({
    table: 'materials',
    orderId,
    form,
    onClose,
  });
  const typed = useWatch({control: form.control});
  const [isExpanded, setIsExpanded] = useState(
    typed.is_planned || typed.client_price_kopecks !== '',
  );
  const matches =
    typed.name === appliedName
      ? []
      : searchMaterialHistory(history, typed.name);

  function applySuggestion(name) {
    const match = matches.find(candidate => candidate.name === name);
    setAppliedName(name);
    form.setField('name', name);
    form.setField('unit', match.unit);
    form.setField(
      'unit_cost_kopecks',
      formatAmountInput(match.unit_cost_kopecks),
    );
  }

  const buildTotal = (label, priceText) => ({
    label,
    value: formatAmount(
      calculateLineKopecks(
        quantitySchema.safeParse(typed.qty).data ?? 0,
        amountSchema.safeParse(priceText).data ?? 0,
      ),
    ),
  });

  return {
    form,
    title: t(
      form.isNew ? 'orders.materials.newTitle' : 'orders.materials.material',
    ),
    suggestions: matches.map(match => ({
      value: match.name,
      label: match.name,
      description: [formatAmount(match.unit_cost_kopecks), match.unit]
        .filter(Boolean)
        .join(' / '),
    })),
    applySuggestion,
    isExpanded,
    expandForm: () => setIsExpanded(true),
    billAtCost: () =>
      form.setField('client_price_kopecks', typed.unit_cost_kopecks),
    totals: [
      buildTotal(t('orders.materials.costTotal'), typed.unit_cost_kopecks),
      typed.client_price_kopecks !== '' &&
        buildTotal(
          t('orders.materials.billedTotal'),
          typed.client_price_kopecks,
        ),
    ].filter(Boolean),
    deleteMaterial:
      material &&
      (() =>
        deleteRecord({
          title: t('orders.materials.deleteTitle'),
          message: material.name,
        })),
  };
}
