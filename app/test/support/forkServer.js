const { fork } = require('node:child_process');
const events = require('node:events');

/** Runs the server entry point `modulePath`, which sends `readyMessage` once it has started. */
exports.forkServer = async function forkServer(modulePath) {
  const serverProcess = fork(modulePath, { execArgv: [] });
  const exit = events.once(serverProcess, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([
      events.once(serverProcess, 'message'),
      exit.then(([exitCode]) => {
        throw new Error(`${modulePath} exited with code ${exitCode}`);
      }),
    ]);
    return message;
  }

  return {
    readyMessage: await receiveMessage(),
    /** Resolves to the server's reply. */
    sendMessage: (message) => {
      serverProcess.send(message);
      return receiveMessage();
    },
    stopServer: () => {
      if (serverProcess.connected) serverProcess.disconnect();
      return exit;
    },
  };
};
