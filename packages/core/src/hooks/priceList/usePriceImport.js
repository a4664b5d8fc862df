import {groupDigits} from '@smetka/domain/decimals';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_SHEET_COUNT,
} from '@smetka/domain/priceList/importLimits';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectListedPriceItems} from '../../redux/selectors/recordSelectors.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useFeedback} from '../useFeedback.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {listImportChoices} from './importChoices.js';
import {buildImportChanges, buildImportPlan} from './importPlan.js';
import {useImportPreview} from './useImportPreview.js';

const LIMIT_VALUES = {
  megabyteCount: MAX_IMPORT_FILE_BYTES / 1024 / 1024,
  rowCount: groupDigits(MAX_IMPORT_ROW_COUNT),
  columnCount: MAX_IMPORT_COLUMN_COUNT,
  sheetCount: MAX_IMPORT_SHEET_COUNT,
};
const TABS = ['inserts', 'updates', 'errors'];
const EMPTY_PLAN = {inserts: [], updates: [], errors: [], unchangedCount: 0};

/** Returns the user's text for the `code` of a refused file or row. */
export function getImportErrorText(t, code) {
  return t(
    [`priceList.import.errors.${code}`, `errors.${code}`, 'errors.unknown'],
    LIMIT_VALUES,
  );
}

/** The import of a price list file. `rows` are the inserts, updates or errors of importPlan.js, as `tab` selects. */
export function usePriceImport({onClose}) {
  const {t} = useTranslation();
  const {pickers} = useAdapters();
  const {showMessage} = useFeedback();
  const saveChanges = useSaveChanges();
  const existingItems = useSelector(selectListedPriceItems);
  const source = useImportPreview();
  const {status, preview, errorCode} = source;
  const [shouldUpdate, setShouldUpdate] = useState(false);
  const [requestedTab, setTab] = useState(null);

  const plan = useMemo(
    () =>
      status === 'ready' ? buildImportPlan(existingItems, preview) : EMPTY_PLAN,
    [existingItems, preview, status],
  );
  const {inserts} = plan;
  const updates = shouldUpdate ? plan.updates : [];
  const changeCount = inserts.length + updates.length;
  const tabs = TABS.filter(name => plan[name].length > 0);
  const tab = tabs.includes(requestedTab) ? requestedTab : tabs[0];

  const [pickFile] = useAsyncAction(async () => {
    const pickedFile = await pickers.pickFile({kind: 'spreadsheet'});
    if (pickedFile) {
      source.loadFile(pickedFile);
    }
  });
  const [saveItems, isSaving] = useAsyncAction(async () => {
    if (await saveChanges(buildImportChanges({inserts, updates}))) {
      showMessage({
        text: t('priceList.import.saved', {
          insertCount: inserts.length,
          updateCount: updates.length,
        }),
      });
      onClose();
    }
  });

  const notes = [
    plan.unchangedCount > 0 &&
      t('priceList.import.unchanged', {itemCount: plan.unchangedCount}),
    plan.errors.length > 0 &&
      t('priceList.import.errorNote', {rowCount: plan.errors.length}),
    status === 'ready' &&
      preview.price_items.length === 0 &&
      t('priceList.import.noItems'),
  ];

  return {
    status,
    fileName: source.file?.name,
    limitText: t('priceList.import.limits', LIMIT_VALUES),
    errorText: errorCode && getImportErrorText(t, errorCode),
    retryRequest: source.retryRequest,
    pickFile,
    loadFile: source.loadFile,
    choices: listImportChoices(t, source),
    tab,
    setTab,
    tabOptions: tabs.map(value => ({
      value,
      label: t(`priceList.import.tabs.${value}`),
      count: plan[value].length,
    })),
    rows: plan[tab ?? 'inserts'],
    noteText: notes.filter(Boolean).join(' '),
    updateLabel:
      plan.updates.length > 0
        ? t('priceList.import.shouldUpdate', {itemCount: plan.updates.length})
        : null,
    shouldUpdate,
    setShouldUpdate,
    canSave: changeCount > 0,
    saveLabel:
      changeCount > 0
        ? t('priceList.import.saveCount', {count: changeCount})
        : t('priceList.import.save'),
    isSaving,
    saveItems,
  };
}
