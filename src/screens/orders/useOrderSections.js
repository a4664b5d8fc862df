import {useProfitVisibility} from '@smetka/core/hooks/useProfitVisibility';
import useVisitsSection from '~screens/calendar/useVisitsSection';
import useDocumentsSection from '~screens/documents/useDocumentsSection';
import useWorkLinesSection from '~screens/estimate/useWorkLinesSection';
import useExpensesSection from '~screens/finances/useExpensesSection';
import usePhotosSection from '~screens/photos/usePhotosSection';
import useTasksSection from '~screens/tasks/useTasksSection';
import useMaterialsSection from './useMaterialsSection';
import useReceiptsSection from './useReceiptsSection';

/**
 * What a section hook returns. Every hook runs on each render of the card, and builds rows only while open.
 * @typedef {object} OrderSection
 * @property {string} key
 * @property {string} label
 * @property {number} count
 * @property {boolean} [isHidden]
 * @property {{key: string, type: string}[]} rows The list recycles rows of the same `type`.
 * @property {(row: object) => import('react').ReactElement} renderRow
 * @property {(row: object) => string | null} [getCaption] The text pinned under the chips while `row` is the top one.
 * @property {{label: string, icon?: Function, onPress: Function}} [action] The footer's main button.
 */

const DEFAULT_KEY = 'workLines';

/** Returns the visible `sections` in chip order, and the open `section`: `requestedKey` unless that is hidden. */
const useOrderSections = (group, requestedKey = DEFAULT_KEY) => {
  const {isProfitHidden} = useProfitVisibility();
  const expenses = useExpensesSection(group, {
    isOpen: requestedKey === 'expenses',
  });
  const hasExpenses = !expenses.isHidden && !isProfitHidden;
  const openKey =
    requestedKey === 'expenses' && !hasExpenses ? DEFAULT_KEY : requestedKey;
  const sections = [
    useWorkLinesSection(group, {isOpen: openKey === 'workLines'}),
    useReceiptsSection(group, {isOpen: openKey === 'receipts'}),
    useMaterialsSection(group, {isOpen: openKey === 'materials'}),
    hasExpenses && expenses,
    usePhotosSection(group, {isOpen: openKey === 'photos'}),
    useTasksSection(group, {isOpen: openKey === 'tasks'}),
    useVisitsSection(group, {isOpen: openKey === 'visits'}),
    useDocumentsSection(group, {isOpen: openKey === 'documents'}),
  ].filter(Boolean);
  return {sections, section: sections.find(({key}) => key === openKey)};
};

export default useOrderSections;
