import {CoreProvider} from '@smetka/core/CoreProvider';
import {createCore} from '@smetka/core/createCore';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import App from './App';
import {createWebAdapters} from './adapters/createWebAdapters';

const core = createCore(createWebAdapters());
core.startCore();

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <CoreProvider core={core}>
      <App />
    </CoreProvider>
  </StrictMode>,
);
