/** The tables that have an editor, with the parameter that names the record to it. */
const ID_PARAMETERS_BY_TABLE = {
  accounts: null,
  clients: 'clientId',
  orders: 'orderId',
  work_lines: 'workLineId',
  receipts: 'receiptId',
  materials: 'materialId',
  tasks: 'taskId',
  visits: 'visitId',
  expenses: 'expenseId',
  task_templates: 'templateId',
  price_items: 'priceItemId',
};

export const hasEditor = table => table in ID_PARAMETERS_BY_TABLE;

/** Returns the route parameters or modal props that open a record of `table` in its editor. */
export function getEditorParameters(table, {id, order_id: orderId}) {
  const idParameter = ID_PARAMETERS_BY_TABLE[table];
  return {
    ...(orderId && {orderId}),
    ...(idParameter && {[idParameter]: id}),
  };
}
