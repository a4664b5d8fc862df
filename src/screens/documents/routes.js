import BusinessDetailsScreen from './BusinessDetailsScreen';
import DocumentPreviewScreen from './DocumentPreviewScreen';
import DocumentValuesSheet from './DocumentValuesSheet';
import DocumentsScreen from './DocumentsScreen';
import NumberedDocumentSheet from './NumberedDocumentSheet';

export default {
  screens: {
    BusinessDetails: BusinessDetailsScreen,
    DocumentPreview: DocumentPreviewScreen,
    Documents: DocumentsScreen,
  },
  sheets: {
    DocumentValues: DocumentValuesSheet,
    NumberedDocument: NumberedDocumentSheet,
  },
};
