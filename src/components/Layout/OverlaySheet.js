import BottomSheet from './BottomSheet';
import Overlay from './Overlay';

/** A BottomSheet that a screen mounts itself, for a choice that needs no route, such as filters. */
const OverlaySheet = props => (
  <Overlay onClose={props.onClose}>
    <BottomSheet {...props} />
  </Overlay>
);

export default OverlaySheet;
