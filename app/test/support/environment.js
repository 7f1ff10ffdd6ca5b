const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment.js');

module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit({});
    this.global.nodeNetworking = { fetch, AbortController, WebSocket };
  }
};
