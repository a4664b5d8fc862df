import PhotoViewerScreen from './PhotoViewerScreen';

export default {screens: {PhotoViewer: PhotoViewerScreen}};
