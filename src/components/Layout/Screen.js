import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import useTheme from '~theme/useTheme';

/** The root of a screen: a ScreenHeader, scrolling content and an optional ScreenFooter, kept above the keyboard. */
const Screen = ({children}) => {
  const {colors} = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.background}]}>
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});

export default Screen;
