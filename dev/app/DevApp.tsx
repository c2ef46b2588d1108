import { App } from '@mizan/mobile/src/App';
import { Fragment } from 'react';

import { AccountPicker } from './AccountPicker';
import { devAdapters, isBrowser } from './adapters';
import { BrowserFrame } from './browser/BrowserFrame';

const Frame = isBrowser ? BrowserFrame : Fragment;

export function DevApp() {
  return (
    <Frame>
      <App adapters={devAdapters} />
      <AccountPicker />
    </Frame>
  );
}
