import {PHOTO_COLUMN_COUNT} from '@smetka/core/photos/photoRows';
import {StyleSheet, View} from 'react-native';

const GAP = 8;

/** One row of a photo grid. A short last row keeps the width of its cells. */
const PhotoRow = ({photos, renderPhoto}) => (
  <View style={styles.row}>
    {Array.from({length: PHOTO_COLUMN_COUNT}, (_, index) => (
      <View key={index} style={styles.cell}>
        {photos[index] && renderPhoto(photos[index])}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP, paddingBottom: GAP},
  cell: {flex: 1},
});

export default PhotoRow;
