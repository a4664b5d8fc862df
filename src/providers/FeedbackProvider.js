// Shows the dialogs and messages that hooks ask for through useFeedback.
import {FeedbackContext} from '@smetka/core/hooks/useFeedback';
import {useCallback, useMemo, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import ConfirmDialog from '~components/Dialogs/ConfirmDialog';
import OptionMenu from '~components/Dialogs/OptionMenu';
import Snackbar from '~components/Dialogs/Snackbar';
import UpsellSheet from '~screens/plan/UpsellSheet';

const FeedbackProvider = ({children}) => {
  const [dialog, setDialog] = useState(null);
  const [message, setMessage] = useState(null);
  const cancelDialogRef = useRef(null);
  const dialogCountRef = useRef(0);
  const hideMessage = useCallback(() => setMessage(null), []);

  const feedback = useMemo(() => {
    /** Resolves with the value that `Dialog` passes to `onClose`. A newer dialog cancels this one. */
    const openDialog = (Dialog, props) =>
      new Promise(resolve => {
        const handleClose = value => {
          setDialog(null);
          resolve(value ?? null);
        };
        Keyboard.dismiss();
        cancelDialogRef.current?.();
        cancelDialogRef.current = () => resolve(null);
        setDialog(
          <Dialog
            key={++dialogCountRef.current}
            {...props}
            onClose={handleClose}
          />,
        );
      });
    return {
      showMessage: setMessage,
      confirmAction: question =>
        openDialog(ConfirmDialog, question).then(Boolean),
      chooseOption: question => openDialog(OptionMenu, question),
      showUpsell: code => openDialog(UpsellSheet, {code}),
    };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog}
      {message && <Snackbar message={message} onHide={hideMessage} />}
    </FeedbackContext>
  );
};

export default FeedbackProvider;
