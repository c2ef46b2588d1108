// First, because the app's modules read the layout direction as they load.
import './browser/layoutDirection';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
