import {OverlaySheet} from '~components/Layout';

const UpsellSheet = ({code, onClose}) => (
  <OverlaySheet title={code} onClose={onClose} />
);

export default UpsellSheet;
