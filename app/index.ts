import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { playerScreenChunk } from './src/navigation/screenComponents';
import { manageCodeDelivery } from './src/platform/codeDelivery';
import { preloadCatalog } from './src/state/language';

manageCodeDelivery({ preloadCatalog, loadPlayerScreens: () => playerScreenChunk.loadModule() });
registerRootComponent(App);
