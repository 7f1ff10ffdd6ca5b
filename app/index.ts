import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { reportCrash } from './src/api/reportCrash';
import { App } from './src/App';
import { observeChunkFailures } from './src/platform/codeDelivery';
import { observeUnhandledErrors } from './src/platform/unhandledErrors';
import { startApp } from './src/startApp';

observeUnhandledErrors(reportCrash);
observeChunkFailures();
void startApp();
registerRootComponent(App);
