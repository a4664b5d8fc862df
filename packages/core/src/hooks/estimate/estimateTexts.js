export const getSectionLabel = (section, t) =>
  section || t('estimate.section.none');

export const formatSectionList = (sections, t) =>
  sections.map(section => getSectionLabel(section, t)).join(', ');

/** Completes the `message` of a question before `order.agreed_estimate` is replaced or removed. */
export const addChangeOrdersWarning = (message, order, t) =>
  order.agreed_estimate?.amendment
    ? `${message} ${t('estimate.agreement.changeOrdersWarning')}`
    : message;
