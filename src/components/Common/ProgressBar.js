import {RADII} from '@smetka/core/tokens';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';

const ProgressBar = ({percent, label, color = 'successFill'}) => {
  const {colors} = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, {backgroundColor: colors.neutralBackground}]}>
      <View
        style={[
          styles.track,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: RADII.pill, overflow: 'hidden'},
});

export default ProgressBar;
