import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the button role that dims while it is pressed. */
const Touchable = ({style, ...pressableProps}) => (
  <Pressable
    role="button"
    {...pressableProps}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.6}});

export default Touchable;
