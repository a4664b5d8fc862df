import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Card from './Card';

/** One figure on a card. In a MetricRow, a tile with a long `value` wraps to its own line. */
const MetricTile = ({
  label,
  value,
  valueColor = 'text',
  caption,
  captionColor = 'secondaryText',
  ...cardProps
}) => (
  <Card {...cardProps} style={styles.tile}>
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
    <AppText variant="metric" color={valueColor}>
      {value}
    </AppText>
    {caption ? (
      <AppText variant="caption" color={captionColor}>
        {caption}
      </AppText>
    ) : null}
  </Card>
);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, minWidth: '47%', padding: 14, gap: 1},
});

export default MetricTile;
