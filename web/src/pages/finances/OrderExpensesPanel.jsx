const OrderExpensesPanel = () => null;

export default OrderExpensesPanel;
