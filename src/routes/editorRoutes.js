export const EDITOR_ROUTES_BY_TABLE = {
  accounts: 'BusinessDetails',
  clients: 'ClientEdit',
  orders: 'OrderEdit',
  work_lines: 'WorkLineEdit',
  receipts: 'ReceiptEdit',
  materials: 'MaterialEdit',
  tasks: 'TaskEdit',
  visits: 'VisitEdit',
  expenses: 'ExpenseEdit',
  task_templates: 'TaskTemplateEdit',
  price_items: 'PriceItemEdit',
};
