const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment.js');

/** A worker's test files share one instance. */
const canvasKit = initializeCanvasKit({});

module.exports = class extends NativeEnvironment {
  /** SWR's deduplication timers outlive the unmounted app by minutes, and would delay Jest's exit. */
  #pendingTimers = new Set();

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
    this.global.nodeNetworking = { fetch, AbortController, WebSocket };
    this.global.setTimeout = (callback, delayMs, ...values) => {
      const timer = setTimeout(() => {
        this.#pendingTimers.delete(timer);
        callback(...values);
      }, delayMs);
      this.#pendingTimers.add(timer);
      return timer;
    };
  }

  async teardown() {
    for (const timer of this.#pendingTimers) clearTimeout(timer);
    // A response that is still in flight would start another.
    this.global.setTimeout = () => {};
    await super.teardown();
  }
};
