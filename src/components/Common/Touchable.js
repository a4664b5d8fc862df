import {Platform, Pressable, StyleSheet} from 'react-native';

/** A Pressable with the button role that dims while it is pressed. */
const Touchable = ({role = 'button', style, ...pressableProps}) => (
  <Pressable
    // iOS has no trait for a tab, so VoiceOver would read one as plain text.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    {...pressableProps}
    style={({pressed}) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.6}});

export default Touchable;
