import {sumBy} from '@smetka/domain/collections';
import {getVariantName} from '@smetka/domain/estimate';
import {
  appendLines,
  getLastSection,
  getSectionNames,
} from '@smetka/domain/estimateLayout';
import {QTY_DECIMAL_COUNT} from '@smetka/domain/limits';
import {calculateLineKopecks} from '@smetka/domain/money';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {buildLineChanges} from '../../estimateChanges.js';
import {pickedLinesSchema} from '../../forms/estimateSchemas.js';
import {quantitySchema} from '../../forms/fieldSchemas.js';
import {
  getListedLines,
  getListedVariants,
} from '../../redux/selectors/estimateSelectors.js';
import {
  searchPriceItems,
  selectPriceItemWorkTypes,
  selectSortedPriceItems,
} from '../../redux/selectors/priceItemSelectors.js';
import {useChangesForm} from '../useChangesForm.js';
import {useEditorGroup} from '../useEditorGroup.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {getSectionLabel} from './estimateTexts.js';

const parseQuantityOrZero = text => quantitySchema.safeParse(text).data ?? 0;

const buildLine = (
  {priceItem: {id, name, unit, price_kopecks}, qty},
  section,
) => ({
  price_item_id: id,
  name,
  unit,
  price_kopecks,
  qty,
  section,
});

function usePriceItemFilter() {
  const allItems = useSelector(selectSortedPriceItems);
  const workTypes = useSelector(selectPriceItemWorkTypes);
  const [filter, setFilter] = useState({query: '', workType: null});
  const items = useMemo(
    () =>
      searchPriceItems(allItems, filter.query).filter(
        item => filter.workType === null || item.work_type === filter.workType,
      ),
    [allItems, filter],
  );
  return {
    ...filter,
    items,
    workTypes,
    isPriceListEmpty: allItems.length === 0,
    // A search resets `workType`, so that an earlier filter hides no match.
    setQuery: query => setFilter({query, workType: null}),
    setWorkType: workType => setFilter({...filter, workType}),
  };
}

/** Adds several price items to `variant` at once. `quantitiesById` holds the typed quantity of each picked item. */
export function useWorkLinePicker({
  orderId,
  variant,
  section: initialSection,
  onSaved,
}) {
  const {t} = useTranslation();
  const {formatDecimal, language} = useFormat();
  const {chooseOption, showMessage} = useFeedback();
  const group = useEditorGroup(orderId);
  const lines = useMemo(() => getListedLines(group, variant), [group, variant]);
  const [section, setSection] = useState(
    initialSection ?? getLastSection(lines),
  );
  const sections = [
    ...new Set([...getSectionNames(lines), initialSection ?? section]),
  ];
  const form = useChangesForm({
    schema: pickedLinesSchema,
    defaultValues: {selections: []},
    buildChanges: fields =>
      buildLineChanges(group, variant, currentLines =>
        appendLines(
          currentLines,
          fields.selections.map(selection => buildLine(selection, section)),
        ),
      ),
    onSaved,
  });
  const {getValues, setValue} = form;
  const selections = form.watch('selections');

  /** `qty` is typed text. Null removes `priceItem` from the selection. */
  const setQuantity = useCallback(
    (priceItem, qty) => {
      const selectionsById = new Map(
        getValues('selections').map(selection => [
          selection.priceItem.id,
          selection,
        ]),
      );
      selectionsById.set(priceItem.id, {priceItem, qty});
      setValue(
        'selections',
        [...selectionsById.values()].filter(
          selection => selection.qty !== null,
        ),
        {shouldDirty: true},
      );
    },
    [getValues, setValue],
  );

  const stepQuantity = useCallback(
    (priceItem, step) => {
      const text = getValues('selections').find(
        selection => selection.priceItem.id === priceItem.id,
      )?.qty;
      const qty = Number(
        (parseQuantityOrZero(text) + step).toFixed(QTY_DECIMAL_COUNT),
      );
      setQuantity(priceItem, qty > 0 ? formatDecimal(qty) : null);
    },
    [formatDecimal, getValues, setQuantity],
  );

  async function chooseSection() {
    const value = await chooseOption({
      title: t('estimate.picker.chooseSection'),
      options: sections.map(name => ({
        value: name,
        label: getSectionLabel(name, t),
        isSelected: name === section,
      })),
    });
    setSection(value ?? section);
  }

  // The row of an invalid quantity may be filtered out or off screen, so a message names it.
  function addLines() {
    const invalidSelection = selections.find(
      ({qty}) => parseQuantityOrZero(qty) === 0,
    );
    return invalidSelection
      ? showMessage({
          text: t('estimate.picker.invalidQuantity', {
            name: invalidSelection.priceItem.name,
          }),
          isError: true,
        })
      : form.submitForm();
  }

  return {
    ...usePriceItemFilter(),
    form,
    section,
    hasSections: sections.some(Boolean),
    variantName:
      getListedVariants(group).length > 1
        ? getVariantName(group, variant, language)
        : null,
    sectionItemIds: new Set(
      lines
        .filter(line => line.section === section)
        .map(line => line.price_item_id),
    ),
    quantitiesById: new Map(
      selections.map(({priceItem, qty}) => [priceItem.id, qty]),
    ),
    totalKopecks: sumBy(selections, ({priceItem, qty}) =>
      calculateLineKopecks(parseQuantityOrZero(qty), priceItem.price_kopecks),
    ),
    setQuantity,
    stepQuantity,
    chooseSection,
    addLines,
  };
}
