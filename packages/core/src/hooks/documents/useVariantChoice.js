import {getVariantName, getVariantNumbers} from '@smetka/domain/estimate';
import {useTranslation} from 'react-i18next';
import {usePlan} from '../usePlan.js';

const ALL_VARIANTS = 'all';

export function listVariantOptions(group, language) {
  return getVariantNumbers(group).map(value => ({
    value,
    label: getVariantName(group, value, language),
  }));
}

/** Returns the ChipGroup props that choose what an estimate prints, or null when there is no choice. */
export function useVariantChoice(request, group, onRequestChange) {
  const {t, i18n} = useTranslation();
  const {checkPro} = usePlan();
  const options =
    request.kind === 'estimate' && group
      ? listVariantOptions(group, i18n.language)
      : [];
  if (options.length < 2) {
    return null;
  }
  const variants = request.options?.variants ?? [group.order.selected_variant];
  const showVariants = values =>
    onRequestChange({...request, options: {variants: values}});

  return {
    label: t('documents.preview.variants'),
    options: [
      ...options,
      {value: ALL_VARIANTS, label: t('documents.preview.allVariants')},
    ],
    value: variants.length > 1 ? ALL_VARIANTS : variants[0],
    onChange: value => {
      if (value !== ALL_VARIANTS) {
        // The selected variant is the default, and shares its cached file.
        showVariants(
          value === group.order.selected_variant ? undefined : [value],
        );
      } else if (checkPro()) {
        showVariants(options.map(option => option.value));
      }
    },
  };
}
