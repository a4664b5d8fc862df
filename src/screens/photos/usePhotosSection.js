const usePhotosSection = () => ({
  key: 'photos',
  label: 'Photos',
  count: 0,
  rows: [],
  renderRow: () => null,
});

export default usePhotosSection;
