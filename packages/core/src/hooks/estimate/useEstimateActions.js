import {canInsertWorkLine} from '@smetka/domain/plan';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {getListedLines} from '../../redux/selectors/estimateSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useQueuedSave} from '../useQueuedSave.js';
import {createLineActions} from './lineActions.js';
import {createVariantActions} from './variantActions.js';

/**
 * Returns the actions on `variant`. They read the store when they run, so they keep their identity.
 * `addLines` and `updateLine` resolve with an error code, or null. See useEstimate for `onOpenEditor`.
 */
export function useEstimateActions(orderId, variant, onOpenEditor) {
  const {t} = useTranslation();
  const store = useStore();
  const feedback = useFeedback();
  const format = useFormat();
  const enqueueSave = useQueuedSave(orderId);

  return useMemo(() => {
    const getGroup = () => selectOrderGroup(store.getState(), orderId);
    const getLines = () => getListedLines(getGroup(), variant);
    const getIsPro = () => selectIsPro(store.getState());
    const openEditor = (type, parameters) =>
      onOpenEditor({type, variant, ...parameters});

    const canAddLines = () =>
      canInsertWorkLine(getGroup()?.order, variant, {isPro: getIsPro()});

    /** Shows the upsell when it returns false. */
    function checkCanAddLines() {
      if (!canAddLines()) {
        feedback.showUpsell('pro_required');
      }
      return canAddLines();
    }

    const shared = {variant, getGroup, getLines, checkCanAddLines, openEditor};
    const context = {
      ...shared,
      canAddLines,
      getIsPro,
      enqueueSave,
      feedback,
      format,
      t,
    };
    return {
      ...shared,
      ...createLineActions(context),
      ...createVariantActions(context),
      openAddLines: section =>
        checkCanAddLines() && openEditor('addLines', {section}),
      openNewSection: () =>
        checkCanAddLines() && openEditor('name', {operation: 'addSection'}),
    };
  }, [enqueueSave, feedback, format, onOpenEditor, orderId, store, t, variant]);
}
