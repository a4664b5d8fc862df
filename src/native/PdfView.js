import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

/** Shows the local PDF at `uri`, with scrolling and zoom. */
const PdfView = ({uri, style, onError}) => (
  <Pdf
    source={{uri}}
    fitPolicy={FIT_WIDTH}
    trustAllCerts={false}
    style={style}
    onError={onError}
  />
);

export default PdfView;
