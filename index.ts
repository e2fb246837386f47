import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { nativeAdapters } from './src/adapters/native';
import { App } from './src/App';
import { defineLocationTask } from './src/services/sharing/defineLocationTask';

defineLocationTask(nativeAdapters);
registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
