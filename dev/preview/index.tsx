import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { previewAdapters } from './adapters';

registerRootComponent(() => <App adapters={previewAdapters} />);
