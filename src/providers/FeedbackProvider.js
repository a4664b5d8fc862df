// Shows the dialogs and messages that hooks ask for through useFeedback.
import {FeedbackContext} from '@smetka/core/hooks/useFeedback';
import {useEffect, useMemo, useRef, useState} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import ConfirmDialog from '~components/Dialogs/ConfirmDialog';
import OptionMenu from '~components/Dialogs/OptionMenu';
import Snackbar from '~components/Dialogs/Snackbar';
import {SnackbarContext} from '~components/Layout/Overlay';
import UpsellSheet from '~screens/plan/UpsellSheet';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const FeedbackProvider = ({children}) => {
  const [dialog, setDialog] = useState(null);
  const [message, setMessage] = useState(null);
  const cancelDialogRef = useRef(null);
  const dialogCountRef = useRef(0);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      message.isError || message.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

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
      showUpsell: (code, onSlotReleased) =>
        openDialog(UpsellSheet, {code, onSlotReleased}),
      // Only phone components call these.
      hideMessage: () => setMessage(null),
      showProOffer: () =>
        openDialog(UpsellSheet, {code: 'pro_required', initialStep: 'offer'}),
    };
  }, []);

  const snackbar = message && (
    <Snackbar message={message} onHide={() => setMessage(null)} />
  );

  return (
    <FeedbackContext value={feedback}>
      <SnackbarContext value={snackbar}>
        {children}
        {dialog}
      </SnackbarContext>
      {snackbar}
    </FeedbackContext>
  );
};

export default FeedbackProvider;
