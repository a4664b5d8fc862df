// On a wide window: the app at phone size, with the test logins and an offline switch beside it.
import {createCore} from '@smetka/core/createCore';
import {sendSignInCode, signIn} from '@smetka/core/redux/thunks/sessionThunks';
import {useRef, useState} from 'react';
import {TEST_LOGINS, TEST_LOGIN_CODE} from '../server/dev/testLogins.js';

const LOGIN_TITLES = {
  free: 'Free plan, near its limits',
  pro: 'Pro plan, a year of work',
};

const PreviewFrame = ({adapters}) => {
  const frameRef = useRef(null);
  const [isOffline, setIsOffline] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  // The frame shares this window's storage, so it opens the stored session when it reloads.
  const handleSignIn = async contact => {
    const {store, stopCore} = createCore(adapters);
    frameRef.current.src = 'about:blank';
    setErrorMessage('');
    try {
      await store.dispatch(sendSignInCode(contact, 'ru'));
      await store.dispatch(signIn(contact, TEST_LOGIN_CODE));
    } catch (error) {
      setErrorMessage(error.message);
    }
    await stopCore();
    setIsOffline(false);
    frameRef.current.src = '/';
  };

  const handleOfflineChange = ({target: {checked}}) => {
    setIsOffline(checked);
    frameRef.current.contentWindow.adapters.setOffline(checked);
  };

  return (
    <main className="preview">
      <iframe ref={frameRef} src="/" title="Smetka on a phone" />
      <aside>
        <h1>Phone preview</h1>
        <p>
          Pick a test login, or type its address and the code {TEST_LOGIN_CODE}.
          The code for any other contact is printed in the terminal.
        </p>
        {TEST_LOGINS.map(({contact, demoName}) => (
          <button key={contact} onClick={() => handleSignIn(contact)}>
            <strong>{LOGIN_TITLES[demoName]}</strong>
            {contact}
          </button>
        ))}
        <label>
          <input
            type="checkbox"
            role="switch"
            checked={isOffline}
            onChange={handleOfflineChange}
          />{' '}
          Offline
        </label>
        <p role="alert">{errorMessage}</p>
      </aside>
    </main>
  );
};

export default PreviewFrame;
