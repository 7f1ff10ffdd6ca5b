import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { reportCrash } from './src/api/reportCrash';
import { App } from './src/App';
import { observeChunkFailures } from './src/platform/codeDelivery';
import { observeUnhandledErrors } from './src/platform/unhandledErrors';
import { startApp } from './src/startApp';

observeUnhandledErrors(reportCrash);
observeChunkFailures();
registerRootComponent(App);
// Uses `import()`, whose loader `expo` installs on its first use. React renders in a later task.
void startApp();
