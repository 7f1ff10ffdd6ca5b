// Preloaded into a forked process, whose parent then receives the URL of each loaded source module.
import { registerHooks } from 'node:module';

registerHooks({
  load(url, context, loadNext) {
    if (url.startsWith('file:') && !url.includes('/node_modules/')) process.send(url);
    return loadNext(url, context);
  },
});
process.once('disconnect', () => process.exit(1));
