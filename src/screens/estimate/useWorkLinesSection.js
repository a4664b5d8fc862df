const useWorkLinesSection = () => ({
  key: 'workLines',
  label: 'WorkLines',
  count: 0,
  rows: [],
  renderRow: () => null,
});

export default useWorkLinesSection;
