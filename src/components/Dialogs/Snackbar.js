import {CONTROL_HEIGHT, RADII, SPACING} from '@smetka/core/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import {Platform, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {TextButton, ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;

const Snackbar = ({message, onHide}) => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const {text, isError, action} = message;
  const textColor = isError ? 'danger' : 'headerText';
  const Icon = isError ? CircleAlert : Info;

  const handleAction = () => {
    onHide();
    action.onPress();
  };

  const barStyle = {
    bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET,
    backgroundColor: isError ? colors.dangerBackground : colors.snackbar,
    borderColor: isError ? colors.danger : colors.snackbar,
    boxShadow: `0 4px 16px ${colors.floatingShadow}`,
  };
  const bar = (
    <View
      role="alert"
      style={[styles.bar, !action && styles.passive, barStyle]}>
      {!action && <Icon size={18} color={colors[textColor]} />}
      <ThemedText variant="chip" color={textColor} style={styles.text}>
        {text}
      </ThemedText>
      {action && (
        <TextButton
          label={action.label}
          color={isError ? 'danger' : 'accent'}
          onPress={handleAction}
        />
      )}
    </View>
  );
  // On iOS a sheet route is drawn above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {bar}
    </FullWindowOverlay>
  ) : (
    bar
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  passive: {pointerEvents: 'none'},
  text: {flex: 1, paddingVertical: 10},
});

export default Snackbar;
