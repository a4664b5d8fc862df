const PhotosPanel = () => null;

export default PhotosPanel;
