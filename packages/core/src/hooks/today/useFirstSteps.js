import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectSettings,
  updateSettings,
} from '../../redux/reducers/settingsSlice.js';
import {selectListedPriceItems} from '../../redux/selectors/recordSelectors.js';
import {selectFirstSteps} from '../../redux/selectors/todaySelectors.js';

/** Returns a new account's remaining `steps`: `{key, tone, title, subtitle, onPress}`. */
export function useFirstSteps({onOpenPriceList, onOpenBusinessDetails}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const steps = useSelector(selectFirstSteps);
  const dismissedStepIds = useSelector(
    state => selectSettings(state).dismissedStepIds,
  );
  const priceItemCount = useSelector(
    state => selectListedPriceItems(state).length,
  );

  const dismissSteps = ids =>
    dispatch(updateSettings({dismissedStepIds: [...dismissedStepIds, ...ids]}));

  const describeStep = ({id, key}) =>
    key === 'prices'
      ? {
          key,
          tone: 'info',
          title: t('today.steps.prices'),
          subtitle: t('today.steps.pricesHint', {count: priceItemCount}),
          onPress: () => {
            onOpenPriceList();
            // Prices that are already right need no edit, so viewing them completes the step.
            dismissSteps([id]);
          },
        }
      : {
          key,
          tone: 'success',
          title: t('today.steps.business'),
          subtitle: t('today.steps.businessHint'),
          onPress: onOpenBusinessDetails,
        };

  return {
    steps: steps.map(describeStep),
    hideSteps: () => dismissSteps(steps.map(step => step.id)),
  };
}
