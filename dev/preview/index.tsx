import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { defineLocationTask } from '../../src/services/sharing/defineLocationTask';
import { previewAdapters } from './adapters';

defineLocationTask(previewAdapters);
registerRootComponent(() => <App adapters={previewAdapters} />);
