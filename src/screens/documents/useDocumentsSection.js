const useDocumentsSection = () => ({
  key: 'documents',
  label: 'Documents',
  count: 0,
  rows: [],
  renderRow: () => null,
});

export default useDocumentsSection;
