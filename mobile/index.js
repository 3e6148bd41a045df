import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { device } from './src/device/parts';
import { createStore } from './src/offline/store.js';

const store = createStore(device);

registerRootComponent(() => <App store={store} />);
