// Everything behind sign-in. It is a separate chunk, with the router.
import {useAdapters} from '@smetka/core/hooks/useAdapters';
import {useEffect} from 'react';
import {createBrowserRouter} from 'react-router';
import {RouterProvider} from 'react-router/dom';
import {config as configureZod} from 'zod';
import {routes} from './routes';
import '@mantine/charts/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/notifications/styles.layer.css';

// By default zod probes for `eval`, which violates the content security policy.
configureZod({jitless: true});

const router = createBrowserRouter(routes, {
  basename: import.meta.env.BASE_URL,
});

/** After a sign-out the next account starts at the first page. An expired session keeps its URL. */
async function resetLocationAfterSignOut(credentials) {
  const session = await credentials.readSession();
  if (!session || session.status === 'signed_out') {
    await router.navigate('/', {replace: true});
    // The router stores scroll positions there, by paths that contain record ids.
    sessionStorage.clear();
  }
}

const SignedInApp = () => {
  const {credentials} = useAdapters();
  useEffect(() => {
    // Without this, the browser may evict unsent entries when the disk is low.
    navigator.storage.persist();
    return () => {
      resetLocationAfterSignOut(credentials);
    };
  }, [credentials]);
  return <RouterProvider router={router} />;
};

export default SignedInApp;
