import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeAdapters } from './src/adapters/native';
import { App } from './src/App';

registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
