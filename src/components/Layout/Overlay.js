import {Modal, Platform, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullWindowOverlay} from 'react-native-screens';

/** Draws `children` above every screen and sheet while it is mounted. Android Back calls `onClose`. */
const Overlay = ({onClose, children}) => {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      {children}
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
      onRequestClose={() => onClose()}>
      {content}
    </Modal>
  );
};

export default Overlay;
