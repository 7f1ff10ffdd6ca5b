import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { reportCrash } from './src/api/reportCrash';
import { App } from './src/App';
import { playerScreenChunk } from './src/navigation/screenComponents';
import { manageCodeDelivery } from './src/platform/codeDelivery';
import { observeUnhandledErrors } from './src/platform/unhandledErrors';
import { preloadCatalog } from './src/state/language';

observeUnhandledErrors(reportCrash);
manageCodeDelivery({ preloadCatalog, loadPlayerScreens: () => playerScreenChunk.loadModule() });
registerRootComponent(App);
