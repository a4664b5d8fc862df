export const getSectionLabel = (section, t) =>
  section || t('estimate.section.none');
