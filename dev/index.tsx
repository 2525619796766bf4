import {createRoot} from 'react-dom/client';

import App from '../App';
import {createBrowserAdapters} from './adapters/createBrowserAdapters';
import PreviewFrame from './PreviewFrame';

createRoot(document.getElementById('root')!).render(
  <PreviewFrame>
    <App adapters={createBrowserAdapters()} />
  </PreviewFrame>,
);
