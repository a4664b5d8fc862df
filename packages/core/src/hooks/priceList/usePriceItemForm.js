import {getWorkTypes} from '@smetka/domain/industries';
import {findEqualText, normalizeText} from '@smetka/domain/text';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {priceItemSchema} from '../../forms/priceListSchemas.js';
import {selectPriceItemWorkTypes} from '../../redux/selectors/priceItemSelectors.js';
import {
  selectAccount,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useRecordForm} from '../useRecordForm.js';
import {useUnitSuggestions} from '../useUnitSuggestions.js';

const MAX_SUGGESTION_COUNT = 20;

/** Returns the `workTypes` that contain `text`, or all of them once `text` is complete. */
function suggestWorkTypes(workTypes, text) {
  const matches = findEqualText(workTypes, text)
    ? workTypes
    : workTypes.filter(workType =>
        normalizeText(workType).includes(normalizeText(text)),
      );
  return matches.slice(0, MAX_SUGGESTION_COUNT);
}

/** The editor of a price item. `name` and `workType` prefill a new one. */
export function usePriceItemForm({
  priceItemId,
  name = '',
  workType = '',
  onClose,
}) {
  const {t} = useTranslation();
  const {language, formatAmountInput} = useFormat();
  const {showMessage} = useFeedback();
  const item = useSelector(state =>
    selectRecord(state, 'price_items', {id: priceItemId}),
  );
  const industry = useSelector(state => selectAccount(state)?.industry);
  const usedWorkTypes = useSelector(selectPriceItemWorkTypes);
  const workTypes = [
    ...new Set([
      ...usedWorkTypes,
      ...(industry ? getWorkTypes(industry, language) : []),
    ]),
  ];

  // "стены" joins the group "Стены" instead of starting its own.
  const matchWorkType = text =>
    text === item?.work_type
      ? text
      : (findEqualText(
          usedWorkTypes.filter(used => used !== item?.work_type),
          text,
        ) ?? text);

  const form = useRecordForm({
    table: 'price_items',
    record: item,
    schema: priceItemSchema.transform(fields => ({
      ...fields,
      work_type: matchWorkType(fields.work_type),
    })),
    getFormValues: values => ({
      name: values?.name ?? name,
      unit: values?.unit ?? '',
      price_kopecks: formatAmountInput(values?.price_kopecks),
      work_type: values?.work_type ?? workType,
    }),
    onSaved(_priceItemId, fields) {
      // The new row can be far outside the visible part of the list.
      if (form.isNew) {
        showMessage({text: t('priceList.item.added', {name: fields.name})});
      }
      onClose();
    },
  });
  const typedWorkType = useWatch({control: form.control, name: 'work_type'});
  const deleteRecord = useEditorDelete({table: 'price_items', form, onClose});
  const deleteItem = () =>
    deleteRecord({
      title: t('common.deleteQuestion', {name: item.name}),
      message: t('priceList.estimatesUnchanged'),
    });

  return {
    form,
    item,
    title: t(form.isNew ? 'priceList.item.newTitle' : 'priceList.item.title'),
    unitSuggestions: useUnitSuggestions(),
    workTypeSuggestions: suggestWorkTypes(workTypes, typedWorkType),
    deleteItem: item && deleteItem,
  };
}
