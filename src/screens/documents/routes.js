import BusinessDetailsScreen from './BusinessDetailsScreen';
import DocumentPreviewScreen from './DocumentPreviewScreen';
import DocumentValuesSheet from './DocumentValuesSheet';
import DocumentsScreen from './DocumentsScreen';
import StageEditSheet from './StageEditSheet';

export default {
  screens: {
    BusinessDetails: BusinessDetailsScreen,
    DocumentPreview: DocumentPreviewScreen,
    Documents: DocumentsScreen,
  },
  sheets: {DocumentValues: DocumentValuesSheet, StageEdit: StageEditSheet},
};
