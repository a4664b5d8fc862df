// What each plan includes, in the user's words.
import {
  FREE_CLIENT_LIMIT,
  FREE_ORDER_LIMIT,
  FREE_PHOTO_LIMIT,
} from '@smetka/domain/plan';

export const FREE_LIMITS = {
  orders: FREE_ORDER_LIMIT,
  clients: FREE_CLIENT_LIMIT,
  photos: FREE_PHOTO_LIMIT,
};

/** The short list of the upsell. */
export const getProBenefits = t => [
  t('plan.benefits.limits'),
  t('plan.benefits.documents'),
  t('plan.benefits.finances'),
  t('plan.benefits.links'),
];

export const getProFeatures = t => [
  t('plan.features.certificates'),
  t('plan.features.branding'),
  t('plan.features.variants'),
  t('plan.features.links'),
  t('plan.features.debtors'),
  t('plan.features.export'),
  t('plan.features.taskOffsets'),
  t('plan.features.phone'),
];

/** Returns `{label, free, pro}` rows. A plan's value is a text, or whether it has the feature. */
export const getComparisonRows = t => [
  ...Object.entries(FREE_LIMITS).map(([name, limit]) => ({
    label: t(`plan.usage.${name}`),
    free: t('plan.usage.upTo', {limit}),
    pro: t('plan.usage.unlimited'),
  })),
  ...[t('plan.features.documents'), t('plan.features.dailyWork')].map(
    label => ({label, free: true, pro: true}),
  ),
  ...getProFeatures(t).map(label => ({label, free: false, pro: true})),
];
