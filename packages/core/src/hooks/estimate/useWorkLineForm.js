import {getVariantName} from '@smetka/domain/estimate';
import {
  appendLines,
  getLastSection,
  getSectionNames,
} from '@smetka/domain/estimateLayout';
import {generateVariantNumber} from '@smetka/domain/estimateVariants';
import {calculateLineKopecks} from '@smetka/domain/money';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {buildPriceItemChange} from '../../estimateChanges.js';
import {workLineSchema} from '../../forms/estimateSchemas.js';
import {amountSchema, quantitySchema} from '../../forms/fieldSchemas.js';
import {
  getListedLines,
  getListedVariants,
} from '../../redux/selectors/estimateSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {
  selectAccount,
  selectListedPriceItems,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {useEditorGroup} from '../useEditorGroup.js';
import {useFormat} from '../useFormat.js';
import {useRecordForm} from '../useRecordForm.js';
import {useUnitSuggestions} from '../useUnitSuggestions.js';
import {useEstimateActions} from './useEstimateActions.js';

const ROOM_INDUSTRIES = ['construction', 'renovation', 'land_work'];
const AREA_UNIT_PATTERN = /[мm][²2]|кв/i;

const addFields = (change, fields) => ({
  ...change,
  fields: {...change.fields, ...fields},
});

/** Puts the line of `change` last in `section`. Returns that change and those of any renumbered lines. */
function appendToSection(change, group, {variant, section}) {
  const {id} = change.record;
  const otherLines = getListedLines(group, variant).filter(
    line => line.id !== id,
  );
  const nextLines = appendLines(otherLines, [{id, section}]);
  return [
    addFields(change, {sort: nextLines.find(line => line.id === id).sort}),
    ...nextLines
      .filter(line => line.id !== id)
      .flatMap((line, index) =>
        line === otherLines[index]
          ? []
          : createUpdate('work_lines', otherLines[index], {sort: line.sort}),
      ),
  ];
}

/** Pro can start a second variant from the editor. Further ones are added beside the existing variants. */
function listVariantChoices(group, isPro, newVariant) {
  const variants = getListedVariants(group);
  return isPro && variants.length === 1 ? [...variants, newVariant] : variants;
}

/**
 * The editor of the line `workLineId`, or of a new line that starts with `variant`, `section` and `name`.
 * `onClose` runs after a save or a deletion.
 */
export function useWorkLineForm({
  orderId,
  workLineId,
  variant,
  section,
  name = '',
  onClose,
}) {
  const {formatAmountInput, formatDecimal, language} = useFormat();
  const group = useEditorGroup(orderId);
  const isPro = useSelector(selectIsPro);
  const industry = useSelector(state => selectAccount(state)?.industry);
  const [newVariant] = useState(() => generateVariantNumber(group));
  const priceItems = useSelector(selectListedPriceItems);
  const line = useSelector(state =>
    selectRecord(state, 'work_lines', {id: workLineId, order_id: orderId}),
  );
  const lineVariant = line?.variant ?? variant ?? group.order.selected_variant;
  const lines = useMemo(
    () => getListedLines(group, lineVariant),
    [group, lineVariant],
  );
  const actions = useEstimateActions(orderId, lineVariant);

  function extendChanges(change, fields) {
    const itemChanges = fields.shouldSaveToPriceList
      ? [buildPriceItemChange(priceItems, fields)]
      : [];
    const lineChange = fields.shouldSaveToPriceList
      ? addFields(change, {price_item_id: itemChanges[0].record.id})
      : change;
    const isMoved = 'section' in change.fields || 'variant' in change.fields;
    return [
      ...itemChanges,
      ...(isMoved ? appendToSection(lineChange, group, fields) : [lineChange]),
    ];
  }

  const form = useRecordForm({
    table: 'work_lines',
    record: line,
    newFields: {order_id: orderId},
    schema: workLineSchema,
    getFormValues: record => ({
      name: record?.name ?? name,
      unit: record?.unit ?? '',
      qty: formatDecimal(record?.qty ?? 1),
      price_kopecks: formatAmountInput(record?.price_kopecks),
      section: record?.section ?? section ?? getLastSection(lines),
      variant: lineVariant,
      shouldSaveToPriceList: false,
    }),
    extendChanges,
    onSaved: () => onClose(),
  });
  const [qtyText, priceText, unitText] = form.watch([
    'qty',
    'price_kopecks',
    'unit',
  ]);

  async function deleteLine() {
    if (await actions.deleteLine(line)) {
      onClose();
    }
  }

  function applyRoomResult({qty, unit}) {
    form.setField('qty', formatDecimal(qty));
    if (form.getValues('unit').trim() === '') {
      form.setField('unit', unit);
    }
  }

  return {
    form,
    line,
    amountKopecks: calculateLineKopecks(
      quantitySchema.safeParse(qtyText).data ?? 0,
      amountSchema.safeParse(priceText).data ?? 0,
    ),
    unitSuggestions: useUnitSuggestions(),
    sectionSuggestions: getSectionNames(lines).filter(Boolean),
    variantOptions: listVariantChoices(group, isPro, newVariant).map(value => ({
      value,
      label: getVariantName(group, value, language),
    })),
    canSaveToPriceList: !line?.price_item_id,
    hasRoomCalculator:
      ROOM_INDUSTRIES.includes(industry) || AREA_UNIT_PATTERN.test(unitText),
    applyRoomResult,
    deleteLine: line && deleteLine,
  };
}
