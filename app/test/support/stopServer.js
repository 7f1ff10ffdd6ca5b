const events = require('node:events');

module.exports = async function stopServer() {
  globalThis.serverProcess.disconnect();
  await events.once(globalThis.serverProcess, 'exit');
};
