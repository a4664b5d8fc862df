const useTasksSection = () => ({
  key: 'tasks',
  label: 'Tasks',
  count: 0,
  rows: [],
  renderRow: () => null,
});

export default useTasksSection;
