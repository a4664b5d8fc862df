import {StyleSheet} from 'react-native';
import Card from './Card';
import ThemedText from './ThemedText';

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
    <ThemedText variant="caption" color="secondaryText">
      {label}
    </ThemedText>
    <ThemedText variant="metric" color={valueColor}>
      {value}
    </ThemedText>
    {caption ? (
      <ThemedText variant="caption" color={captionColor}>
        {caption}
      </ThemedText>
    ) : null}
  </Card>
);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, minWidth: '47%', padding: 14, gap: 1},
});

export default MetricTile;
