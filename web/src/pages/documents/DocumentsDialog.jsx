const DocumentsDialog = () => null;

export default DocumentsDialog;
