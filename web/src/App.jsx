// Chooses the page by the session's status. Sign-in has no URL of its own, so the opened URL survives it.
import {selectSession} from '@smetka/core/redux/reducers/sessionSlice';
import {Suspense, lazy, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import SignInPage from './pages/auth/SignInPage';
import CrashPage from './pages/status/CrashPage';
import LoadingPage from './pages/status/LoadingPage';
import StartFailedPage from './pages/status/StartFailedPage';
import ThemeProvider from './theme/ThemeProvider';

const PAGES_BY_STATUS = {
  starting: LoadingPage,
  failed: StartFailedPage,
  signed_out: SignInPage,
  signed_in: lazy(() => import('./SignedInApp')),
};

const App = () => {
  const {i18n} = useTranslation();
  const {status} = useSelector(selectSession);
  const Page = PAGES_BY_STATUS[status];

  useEffect(() => {
    document.documentElement.lang = i18n.language;
  }, [i18n.language]);

  return (
    <ThemeProvider>
      <ErrorBoundary FallbackComponent={CrashPage} resetKeys={[status]}>
        <Suspense fallback={<LoadingPage />}>
          <Page />
        </Suspense>
      </ErrorBoundary>
    </ThemeProvider>
  );
};

export default App;
