import {createContext, useContext} from 'react';
import {Modal, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullWindowOverlay} from 'react-native-screens';

/** The current Snackbar element, or null. */
export const SnackbarContext = createContext(null);

/** Draws `children` above every screen and sheet while it is mounted. Android Back and VoiceOver's escape call `onClose`. */
const Overlay = ({onClose, children}) => {
  const snackbar = useContext(SnackbarContext);
  const handleClose = () => onClose();
  const content = (
    <GestureHandlerRootView
      collapsable={false}
      onAccessibilityEscape={handleClose}
      style={StyleSheet.absoluteFill}>
      {children}
      {/* An Android Modal is a separate window that covers the app's own Snackbar. */}
      {Platform.OS === 'android' && snackbar}
    </GestureHandlerRootView>
  );
  // iOS refuses to present a Modal while a sheet route is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleClose}>
      {content}
    </Modal>
  );
};

export default Overlay;
