import {useCurrentTime} from '@smetka/core/hooks/useCurrentTime';
import {getMinuteOfDay} from '@smetka/domain/visits';
import {StyleSheet, View} from 'react-native';
import useTheme from '~theme/useTheme';
import {getMinuteY} from './gridGeometry';

const CurrentTimeLine = ({left, width}) => {
  const {colors} = useTheme();
  const top = getMinuteY(getMinuteOfDay(useCurrentTime()));
  return (
    <View
      style={[
        styles.line,
        {left, top, width, backgroundColor: colors.dangerFill},
      ]}
    />
  );
};

const styles = StyleSheet.create({
  line: {position: 'absolute', height: 2, pointerEvents: 'none'},
});

export default CurrentTimeLine;
