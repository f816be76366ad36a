import './polyfills';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { DesktopFrame } from './frame/DesktopFrame';
import { browserServices } from './services/browserServices';

const MAX_FRAMELESS_WIDTH = 900;

const isFramed =
  window.innerWidth > MAX_FRAMELESS_WIDTH &&
  new URLSearchParams(window.location.search).get('frame') !== 'off';

createRoot(document.getElementById('root')!).render(
  isFramed ? <DesktopFrame /> : <App services={browserServices} />,
);
