import {useErrorText} from '@smetka/core/hooks/useErrorText';
import Dialog from '../../components/Dialog';

const UpsellDialog = ({code, onClose}) => {
  const getErrorText = useErrorText();
  return <Dialog title={getErrorText(code)} onClose={onClose} />;
};

export default UpsellDialog;
