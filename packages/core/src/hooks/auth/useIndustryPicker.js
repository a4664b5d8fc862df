import {INDUSTRY_IDS} from '@smetka/domain/enums';
import {
  getIndustryName,
  getStarterPriceItems,
  getStarterTaskTemplate,
} from '@smetka/domain/industries';
import {normalizeText} from '@smetka/domain/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v5 as deriveUuid} from 'uuid';
import {createInsert, createUpdate} from '../../changes.js';
import {
  selectAccount,
  selectListedPriceItems,
} from '../../redux/selectors/recordSelectors.js';
import {useAdapters} from '../useAdapters.js';
import {useFeedback} from '../useFeedback.js';
import {useSaveChanges} from '../useSaveChanges.js';

/** The id comes from the account id, so two devices that pick one industry create the same records. */
function createStarterInsert(table, accountId, industry, {key, ...fields}) {
  return createInsert(table, {
    ...fields,
    id: deriveUuid(`${industry}/${key}`, accountId),
  });
}

/** Picks the account's first industry, or changes it. Existing price items are never removed or repriced. */
export function useIndustryPicker({onSaved} = {}) {
  const {t, i18n} = useTranslation();
  const {device} = useAdapters();
  const {confirmAction} = useFeedback();
  const saveChanges = useSaveChanges();
  const account = useSelector(selectAccount);
  const priceItems = useSelector(selectListedPriceItems);
  const [selectedId, setSelectedId] = useState(account.industry);
  const isFirstChoice = account.industry === null;

  async function saveIndustry() {
    const language = isFirstChoice ? i18n.language : account.language;
    const existingNames = new Set(
      priceItems.map(item => normalizeText(item.name)),
    );
    const priceInserts = getStarterPriceItems(selectedId, language)
      .filter(item => !existingNames.has(normalizeText(item.name)))
      .map(item =>
        createStarterInsert('price_items', account.id, selectedId, item),
      );
    const templateInsert = createStarterInsert(
      'task_templates',
      account.id,
      selectedId,
      {
        ...getStarterTaskTemplate(selectedId, language),
        is_client_visible: true,
      },
    );
    const confirmStarterRecords = () =>
      selectedId !== account.industry &&
      priceInserts.length > 0 &&
      confirmAction({
        title: t('auth.industry.offerTitle'),
        message: t('auth.industry.offerMessage', {count: priceInserts.length}),
        confirmLabel: t('common.add'),
        cancelLabel: t('auth.industry.offerDecline'),
      });
    const hasStarterRecords = isFirstChoice || (await confirmStarterRecords());
    const isSaved = await saveChanges([
      createUpdate('accounts', account, {
        industry: selectedId,
        ...(isFirstChoice && {language, time_zone: device.getTimeZone()}),
      }),
      ...(hasStarterRecords ? [...priceInserts, templateInsert] : []),
    ]);
    if (isSaved) {
      onSaved?.();
    }
  }

  return {
    industries: INDUSTRY_IDS.map(id => ({
      id,
      name: getIndustryName(id, i18n.language),
    })),
    isFirstChoice,
    selectedId,
    setSelectedId,
    saveIndustry,
  };
}
