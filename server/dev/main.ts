import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { startListening } from '../src/lifecycle.ts';
import { runEntryPoint } from '../src/StartupError.ts';
import { createDemoServer } from './createDemoServer.ts';
import { readDevConfig } from './environment.ts';
import { registerMetroProxy, startMetro } from './metro.ts';

/** Returns the host name under which other devices reach a server that listens on `listenHost`. */
function getPublicHost(listenHost: string | undefined): string {
  if (listenHost !== '0.0.0.0' && listenHost !== '::') return listenHost || 'localhost';
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

await runEntryPoint(async () => {
  const { HOST, PORT } = process.env;
  const config = readDevConfig({
    PUBLIC_URL: `http://${getPublicHost(HOST)}:${PORT || 3000}`,
    ...process.env,
  });
  const server = await createDemoServer(config, { shouldReset: false });
  await registerMetroProxy(server.app, await startMetro(config.publicUrl));
  await server.schedulePeriodicJobs();
  server.startMonitor();
  await startListening(server);

  console.log(
    `\nApp:           ${config.publicUrl}\nDemo accounts: http://localhost:${config.port}/dev\n`,
  );
  if (HOST)
    console.log(
      `Scan to open in Expo Go:\n${renderUnicodeCompact(config.publicUrl.replace(/^http/, 'exp'))}`,
    );
});
