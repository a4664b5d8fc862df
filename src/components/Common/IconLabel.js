import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import AppText from './AppText';

/** A small icon and a caption, such as an address or an error. */
const IconLabel = ({
  icon: Icon,
  text,
  color = 'secondaryText',
  ...textProps
}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon size={14} color={colors[color]} />
      </View>
      <AppText
        variant="caption"
        color={color}
        {...textProps}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  icon: {paddingTop: 2},
  text: {flexShrink: 1},
});

export default IconLabel;
