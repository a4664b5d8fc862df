export default {
  list: {
    search: 'Name, phone or address',
    tabs: 'Client list',
    closeArchive: 'Back to active',
    count_one: '{{count}} client',
    count_other: '{{count}} clients',
  },
  empty: {
    noClients: 'No clients yet',
    noActive: 'Every client is archived',
    message: 'Keep each client’s phone, address, orders and debt at hand',
    action: 'Add a client',
    archiveMessage: 'Clients with no active orders can be moved here',
    show: 'Show {{count}}',
  },
  summary: {
    orderCount_one: '{{count}}\u00A0order',
    orderCount_other: '{{count}}\u00A0orders',
    noOrders: 'No orders',
    due: '{{amount}} due',
    owed: '{{amount}} owed',
    paid: 'paid',
    noEstimate: 'no estimate',
    unconfirmed: 'new order',
    balance: 'Balance',
  },
  card: {
    actions: 'Client actions',
    archived: 'This client is archived',
    showNotes: 'Show notes and tags',
    addContacts: 'Add a phone and an address',
    history: 'Order history',
    emptyHistory: 'Every order of this client appears here',
  },
  missing: {
    title: 'This client no longer exists',
    message:
      'They may have been deleted on another device. A recently deleted client can be restored',
  },
  archive: {
    done: 'Client archived',
    refused: 'First complete or cancel the client’s active orders',
  },
  deletion: {
    title: 'Delete the client?',
    restorable: 'You can restore the client within {{dayCount}} days.',
    permanent: 'The client was never sent, so they cannot be restored.',
    done: 'Client deleted',
  },
  form: {
    newTitle: 'New client',
    editTitle: 'Edit client',
    name: 'Name',
    namePlaceholder: 'A person or a company',
    phone: 'Phone',
    openDuplicate: 'Open their card',
  },
};
