import {StyleSheet, View} from 'react-native';
import {LogoMark} from '~components/Common';
import useTheme from '~theme/useTheme';

/** Continues the splash screen while an account's storage opens. */
const StartingScreen = () => {
  const {colors} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.header}]}>
      <LogoMark size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

export default StartingScreen;
