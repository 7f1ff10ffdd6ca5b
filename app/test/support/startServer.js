const { forkServer } = require('./forkServer');

module.exports = async function startServer() {
  globalThis.demoServer = await forkServer(
    require.resolve('../../../server/test/support/demoServerProcess.ts'),
  );
  process.env.EXPO_PUBLIC_SERVER_URL = globalThis.demoServer.readyMessage.origin;
  process.env.DEMO_DATABASE_URL = await globalThis.demoServer.sendMessage('getDatabaseUrl');
};
