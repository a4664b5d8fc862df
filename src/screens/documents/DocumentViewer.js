import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScreenList} from '~components/Layout';
import ReportPhotoRow from '~screens/photos/ReportPhotoRow';
import useTheme from '~theme/useTheme';
import ModelRow from './ModelRow';

const renderRow = ({item}) =>
  item.type === 'photos' ? (
    <ReportPhotoRow photos={item.photos} />
  ) : (
    <ModelRow row={item} />
  );
const getRowType = row => row.type;

/** Shows `pdf`, or the same document as `rows` when there is no PDF or it cannot be opened. */
const DocumentViewer = ({pdf, rows, rowsHeader}) => {
  const {colors} = useTheme();
  const {PdfView} = useAdapters();
  const [failedPath, setFailedPath] = useState(null);
  if (pdf && pdf.path !== failedPath) {
    return (
      <PdfView
        key={pdf.path}
        uri={pdf.uri}
        onError={() => setFailedPath(pdf.path)}
        style={[styles.viewer, {backgroundColor: colors.border}]}
      />
    );
  }
  return (
    <View style={[styles.viewer, {backgroundColor: colors.surface}]}>
      <ScreenList
        testID="document-rows"
        header={rowsHeader}
        data={rows}
        getItemType={getRowType}
        renderItem={renderRow}
        canRefresh={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({viewer: {flex: 1}});

export default DocumentViewer;
