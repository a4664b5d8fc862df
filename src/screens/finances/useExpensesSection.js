const useExpensesSection = () => ({
  key: 'expenses',
  label: 'Expenses',
  count: 0,
  rows: [],
  renderRow: () => null,
});

export default useExpensesSection;
