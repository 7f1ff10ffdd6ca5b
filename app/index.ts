import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { manageCodeDelivery } from './src/platform/codeDelivery';

manageCodeDelivery();
registerRootComponent(App);
