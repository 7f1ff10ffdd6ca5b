module.exports = async function stopServer() {
  await globalThis.demoServer.stopServer();
};
