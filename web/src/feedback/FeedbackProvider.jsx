// The web version's dialogs and notices, for the hooks of @smetka/core.
import {randomId} from '@mantine/hooks';
import {Notifications, notifications} from '@mantine/notifications';
import {FeedbackContext} from '@smetka/core/hooks/useFeedback';
import {Suspense, lazy, useEffect, useMemo, useState} from 'react';
import ConfirmDialog from './ConfirmDialog';
import OptionsDialog from './OptionsDialog';
import classes from './feedback.module.css';
import {showMessage} from './showMessage';

const UpsellDialog = lazy(() => import('../pages/plan/UpsellDialog'));

const FeedbackProvider = ({children}) => {
  const [dialogs, setDialogs] = useState([]);
  const [upsell, setUpsell] = useState(null);

  const feedback = useMemo(() => {
    /** Resolves with the argument of the dialog's `onClose`. */
    const openDialog = (Component, props) =>
      new Promise(resolve => {
        const id = randomId();
        const onClose = result => {
          setDialogs(current => current.filter(dialog => dialog.id !== id));
          resolve(result);
        };
        setDialogs(current => [
          ...current,
          {id, Component, props: {...props, onClose}},
        ]);
      });
    return {
      showMessage,
      confirmAction: question => openDialog(ConfirmDialog, question),
      chooseOption: question => openDialog(OptionsDialog, question),
      showUpsell: (code, onSlotReleased) => setUpsell({code, onSlotReleased}),
    };
  }, []);

  // The store of notices outlives the account, and a notice can hold one of its records.
  useEffect(() => () => notifications.clean(), []);

  return (
    <FeedbackContext value={feedback}>
      {children}
      <Suspense>
        {upsell && <UpsellDialog {...upsell} onClose={() => setUpsell(null)} />}
      </Suspense>
      {dialogs.map(({id, Component, props}) => (
        <Component key={id} {...props} />
      ))}
      <Notifications
        position="bottom-center"
        className={classes.notifications}
      />
    </FeedbackContext>
  );
};

export default FeedbackProvider;
