const useVisitsSection = () => ({
  key: 'visits',
  label: 'Visits',
  count: 0,
  rows: [],
  renderRow: () => null,
});

export default useVisitsSection;
