/** The part of `XMLHttpRequest` that `uploadFile` uses, on `fetch`. React Native's needs a device. */
export class FetchUploadRequest {
  headers = {};
  listeners = {};
  upload = { addEventListener: () => {} };

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  addEventListener(eventName, listener) {
    this.listeners[eventName] = listener;
  }

  async send(body) {
    const response = await fetch(this.url, { method: this.method, headers: this.headers, body });
    Object.assign(this, { status: response.status, responseText: await response.text() });
    this.listeners.loadend();
  }
}
