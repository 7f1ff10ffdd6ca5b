import { runEntryPoint } from '../src/StartupError.ts';
import { createDemoServer } from './createDemoServer.ts';
import { readDevConfig } from './environment.ts';

await runEntryPoint(async () => {
  const server = await createDemoServer(readDevConfig(process.env), { shouldReset: true });
  await server.stopServer();
  console.log('Recreated the demo database.');
});
