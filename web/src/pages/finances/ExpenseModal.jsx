const ExpenseModal = () => null;

export default ExpenseModal;
