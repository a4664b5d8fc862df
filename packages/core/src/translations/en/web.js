export default {
  navigation: {
    label: 'Menu',
    tabsLabel: 'Main sections',
    skip: 'Skip to content',
  },
  plan: {
    free: 'Upgrade to Pro',
  },
  syncDetails: 'Details',
  update: {message: 'A new version of Smetka is ready', action: 'Update'},
  notFound: {
    pageTitle: 'Page not found',
    title: 'There is nothing at this address',
    message: 'The link may be mistyped or out of date',
    action: 'Go to Today',
  },
  features: {
    documents: 'Estimate, contract and certificate from one order',
    money: 'Payments, debts and profit, to the kopeck',
    devices: 'The same data on your phone and computer',
  },
  codeDigit: 'Digit {{number}}',
  chooseAction: 'Choose an action',
  datePicker: {
    open: 'Pick from the calendar',
    previous: 'Earlier',
    next: 'Later',
  },
  datePlaceholder: 'DD.MM.YYYY',
  timePlaceholder: 'HH:MM',
};
