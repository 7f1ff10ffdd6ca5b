const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('../../../server/test/support/demoServerProcess.ts'), {
    execArgv: [],
  });
  globalThis.serverProcess = serverProcess;
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
};
