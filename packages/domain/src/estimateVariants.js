// Adding and removing an estimate variant.
import {getVariantNumbers} from './estimate.js';
import {MAX_VARIANT_NUMBER} from './limits.js';

const VARIANT_NUMBERS = Array.from(
  {length: MAX_VARIANT_NUMBER},
  (_, index) => index + 1,
);

/**
 * Returns the number for a new variant, or null when none is free. A deleted variant that an active
 * link still lists keeps its number, because the link would otherwise show the new variant.
 */
export function findFreeVariant(group) {
  const usedVariants = [
    ...getVariantNumbers(group),
    ...group.shareLinks.flatMap(link => (link.revoked ? [] : link.variants)),
  ];
  return (
    VARIANT_NUMBERS.find(variant => !usedVariants.includes(variant)) ?? null
  );
}

/** Returns the order fields that give `variant` its `name`. */
export function buildVariantNameFields(order, variant, name) {
  return {variant_names: {...order.variant_names, [variant]: name}};
}

/** Returns the order fields without `variant`. If it was selected, the first remaining variant is. */
export function buildVariantRemovalFields(group, variant) {
  const {selected_variant, variant_names} = group.order;
  const {[variant]: removedName, ...remainingNames} = variant_names;
  const [firstVariant = 1] = getVariantNumbers(group).filter(
    number => number !== variant,
  );
  return {
    variant_names: remainingNames,
    selected_variant:
      selected_variant === variant ? firstVariant : selected_variant,
  };
}
