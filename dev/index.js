// Entry point of the browser preview. It hands the app stand-ins for the phone's adapters.
import {createRoot} from 'react-dom/client';
import App from '../src/App.js';
import PreviewFrame from './PreviewFrame.js';
import {createPreviewAdapters} from './createPreviewAdapters.js';
import './preview.css';

const MIN_FRAMED_WIDTH = 820;

// The frame's offline switch and e2e tests control the stand-ins through this property.
window.adapters = createPreviewAdapters();

const Root = window.innerWidth >= MIN_FRAMED_WIDTH ? PreviewFrame : App;
createRoot(document.getElementById('root')).render(
  <Root adapters={window.adapters} />,
);
