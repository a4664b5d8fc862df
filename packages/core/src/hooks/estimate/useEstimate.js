import {getVariantName} from '@smetka/domain/estimate';
import {calculateEstimateTotals} from '@smetka/domain/totals';
import {useMemo} from 'react';
import {
  buildEstimateRows,
  getListedLines,
  getListedVariants,
} from '../../redux/selectors/estimateSelectors.js';
import {useFormat} from '../useFormat.js';
import {useEstimateActions} from './useEstimateActions.js';
import {useEstimateMenus} from './useEstimateMenus.js';

/**
 * The variant of an order's estimate that is on screen. Viewing a variant does not select it.
 * `actions` and `menus` keep their identity while lines change.
 * @param {object} options
 * @param {number} [options.viewedVariant] Defaults to the order's selected variant.
 * @param {boolean} [options.isOpen] False skips `rows` and `variants`.
 * @param {(editor: {type: 'addLines' | 'line' | 'name' | 'discount' | 'agreement', variant: number}) => void} options.onOpenEditor
 *   Must keep its identity. `editor` also has the parameters of the editor's form hook.
 */
export function useEstimate(
  group,
  {viewedVariant, isOpen = true, onOpenEditor},
) {
  const {language} = useFormat();
  const estimate = useMemo(() => {
    const {order} = group;
    const variantNumbers = getListedVariants(group);
    const variant = variantNumbers.includes(viewedVariant)
      ? viewedVariant
      : order.selected_variant;
    const lines = getListedLines(group, variant);
    return {
      variant,
      isSelected: variant === order.selected_variant,
      lineCount: lines.length,
      totals: calculateEstimateTotals(group, variant),
      rows: isOpen ? buildEstimateRows(lines) : [],
      variants: (isOpen ? variantNumbers : []).map(number => ({
        variant: number,
        name: getVariantName(group, number, language),
        totalKopecks: calculateEstimateTotals(group, number).totalKopecks,
        isSelected: number === order.selected_variant,
      })),
    };
  }, [group, isOpen, language, viewedVariant]);
  const actions = useEstimateActions(
    group.order.id,
    estimate.variant,
    onOpenEditor,
  );
  return {...estimate, actions, menus: useEstimateMenus(actions)};
}
