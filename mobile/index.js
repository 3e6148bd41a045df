import { registerRootComponent } from 'expo';
import { InteractionManager, Platform } from 'react-native';
import { App } from './src/App';
import { device } from './src/device/parts';
import { createStore } from './src/offline/store.js';

// With no deadline, a browser draws further cards only once it is idle, and a busy one leaves a list cut short.
if (Platform.OS === 'web') InteractionManager.setDeadline(10);

const store = createStore(device);

registerRootComponent(() => <App store={store} />);
