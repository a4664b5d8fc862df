// Adding and removing an estimate variant.
import {getVariantNumbers} from './estimate.js';
import {MAX_VARIANT_COUNT} from './limits.js';

const MAX_VARIANT_STEP = 1_000_000;

export function canAddVariant(group) {
  return getVariantNumbers(group).length < MAX_VARIANT_COUNT;
}

/**
 * Returns the number for a new variant: a random step above the last one. With consecutive numbers,
 * two offline devices would merge their variants, and a link to a deleted variant would show the new one.
 */
export function generateVariantNumber(group) {
  return (
    Math.max(...getVariantNumbers(group)) +
    1 +
    Math.floor(Math.random() * MAX_VARIANT_STEP)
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
