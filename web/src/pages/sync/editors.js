import {lazy} from 'react';

/** Lazy, because the sync page seldom opens an editor. */
export const EDITORS_BY_TABLE = {
  accounts: lazy(() => import('../documents/BusinessDetailsModal')),
  clients: lazy(() => import('../clients/ClientModal')),
  orders: lazy(() => import('../orders/OrderModal')),
  work_lines: lazy(() => import('../estimate/WorkLineModal')),
  receipts: lazy(() => import('../orders/ReceiptModal')),
  materials: lazy(() => import('../orders/MaterialModal')),
  tasks: lazy(() => import('../tasks/TaskModal')),
  visits: lazy(() => import('../calendar/VisitModal')),
  expenses: lazy(() => import('../finances/ExpenseModal')),
  task_templates: lazy(() => import('../tasks/TaskTemplateModal')),
  price_items: lazy(() => import('../priceList/PriceItemModal')),
};
