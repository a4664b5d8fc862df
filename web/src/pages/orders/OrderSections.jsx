import {Stack} from '@mantine/core';
import {useProfitVisibility} from '@smetka/core/hooks/useProfitVisibility';
import {getListedRecords} from '@smetka/core/redux/selectors/recordSelectors';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import EstimatePanel from '../estimate/EstimatePanel';
import OrderExpensesPanel from '../finances/OrderExpensesPanel';
import PhotosPanel from '../photos/PhotosPanel';
import TasksPanel from '../tasks/TasksPanel';
import MaterialsPanel from './MaterialsPanel';
import ReceiptsPanel from './ReceiptsPanel';

/** The section chips and the open section: `sectionKey`, or the first when there is no such section. */
const OrderSections = ({group, sectionKey, onSectionChange, onOpenEditor}) => {
  const {t} = useTranslation();
  const {isProfitHidden} = useProfitVisibility();
  const countRecords = table => getListedRecords(group, table).length;
  const lineCount = getListedRecords(group, 'work_lines').filter(
    line => line.variant === group.order.selected_variant,
  ).length;
  const hasExpenses = countRecords('expenses') > 0 && !isProfitHidden;

  const buildSection = (value, label, count, Panel) => ({
    value,
    label,
    count: count || undefined,
    Panel,
  });
  const sections = [
    buildSection(
      'workLines',
      t('estimate.workLines'),
      lineCount,
      EstimatePanel,
    ),
    buildSection(
      'receipts',
      t('orders.sections.receipts'),
      countRecords('receipts'),
      ReceiptsPanel,
    ),
    buildSection(
      'materials',
      t('orders.sections.materials'),
      countRecords('materials'),
      MaterialsPanel,
    ),
    hasExpenses &&
      buildSection(
        'expenses',
        t('finances.expenses.title'),
        countRecords('expenses'),
        OrderExpensesPanel,
      ),
    buildSection(
      'photos',
      t('orders.sections.photos'),
      countRecords('photos'),
      PhotosPanel,
    ),
    buildSection('tasks', t('tasks.title'), countRecords('tasks'), TasksPanel),
  ].filter(Boolean);
  const section =
    sections.find(({value}) => value === sectionKey) ?? sections[0];

  return (
    <Stack gap="sm">
      <ChipGroup
        label={t('orders.sections.label')}
        options={sections}
        value={section.value}
        onChange={onSectionChange}
      />
      <section.Panel group={group} onOpenEditor={onOpenEditor} />
    </Stack>
  );
};

export default OrderSections;
