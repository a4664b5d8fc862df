import {indexById} from '@smetka/domain/collections';
import {DomainError} from '@smetka/domain/errors';
import {
  ROUNDING_STEPS_KOPECKS,
  changePricesByPercent,
} from '@smetka/domain/priceList/repricing';
import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {repricingSchema} from '../../forms/priceListSchemas.js';
import {selectSortedPriceItems} from '../../redux/selectors/priceItemSelectors.js';
import {useChangesForm} from '../useChangesForm.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';

const DEFAULT_STEP_KOPECKS = 100;
const EXAMPLE_COUNT = 3;

/** Returns `{item, priceKopecks}` for each of `items` whose price changes. */
function listNewPrices(items, {workType, ...options}) {
  const selectedItems = items.filter(
    item => workType === null || item.work_type === workType,
  );
  const itemsById = indexById(selectedItems);
  return changePricesByPercent(selectedItems, options).map(
    ({id, price_kopecks}) => ({
      item: itemsById.get(id),
      priceKopecks: price_kopecks,
    }),
  );
}

/** Returns null for `values` that cannot be saved. Submitting them shows the reason. */
function previewNewPrices(items, values) {
  const {data} = repricingSchema.safeParse(values);
  try {
    return data ? listNewPrices(items, data) : null;
  } catch (error) {
    if (error instanceof DomainError) {
      return null;
    }
    throw error;
  }
}

/** Changes the prices of `workType`, or all prices, by a percentage. */
export function useRepricingForm({workType = null, onClose}) {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {showMessage} = useFeedback();
  const saveChanges = useSaveChanges();
  const items = useSelector(selectSortedPriceItems);
  const savedPricesRef = useRef([]);

  // Rounding makes the opposite percentage inexact, so undo writes the previous prices.
  const restorePrices = () =>
    saveChanges(
      savedPricesRef.current.map(({item: {id, price_kopecks}}) =>
        createUpdate('price_items', {id}, {price_kopecks}),
      ),
    );

  const form = useChangesForm({
    schema: repricingSchema,
    defaultValues: {
      percent: '',
      isDecrease: false,
      stepKopecks: DEFAULT_STEP_KOPECKS,
      workType,
    },
    buildChanges(fields) {
      savedPricesRef.current = listNewPrices(items, fields);
      return savedPricesRef.current.map(({item, priceKopecks}) =>
        createUpdate('price_items', item, {price_kopecks: priceKopecks}),
      );
    },
    onSaved() {
      showMessage({
        text: t('priceList.repricing.saved', {
          itemCount: savedPricesRef.current.length,
        }),
        action: {label: t('common.undo'), onPress: restorePrices},
      });
      onClose();
    },
  });
  const newPrices = previewNewPrices(items, useWatch({control: form.control}));

  return {
    form,
    directionOptions: [
      {value: false, label: t('priceList.repricing.increase')},
      {value: true, label: t('priceList.repricing.decrease')},
    ],
    stepOptions: ROUNDING_STEPS_KOPECKS.map(value => ({
      value,
      label: formatAmount(value),
    })),
    examples: (newPrices ?? [])
      .slice(0, EXAMPLE_COUNT)
      .map(({item, priceKopecks}) => ({
        id: item.id,
        name: item.name,
        priceText: `${formatAmount(item.price_kopecks)} → ${formatAmount(priceKopecks)}`,
      })),
    summaryText: [
      newPrices &&
        t('priceList.repricing.summary', {itemCount: newPrices.length}),
      t('priceList.estimatesUnchanged'),
    ]
      .filter(Boolean)
      .join(' '),
  };
}
