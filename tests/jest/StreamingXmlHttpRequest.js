const { request } = require('node:http');

const READY_STATES = { unsent: 0, opened: 1, headersReceived: 2, loading: 3, done: 4 };

/** The part of XMLHttpRequest that Firestore uses. As on a phone, `responseText` grows while the response streams. */
module.exports = class StreamingXmlHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  #request = null;
  #responseHeaders = {};

  open(method, url) {
    // No pooling: the emulator closes a connection without announcing it.
    this.#request = request(url, { method, agent: false }, (response) => this.#readResponse(response));
    this.#request.on('error', () => this.#setReadyState(READY_STATES.done));
    this.#setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name, value) {
    this.#request.setHeader(name, value);
  }

  send(body) {
    this.#request.end(body);
  }

  abort() {
    this.onreadystatechange = null;
    this.#request.destroy();
  }

  getResponseHeader(name) {
    return this.#responseHeaders[name.toLowerCase()] ?? null;
  }

  #readResponse(response) {
    this.status = response.statusCode;
    this.#responseHeaders = response.headers;
    response.setEncoding('utf8').on('data', (text) => {
      this.responseText += text;
      this.onprogress?.();
      this.#setReadyState(READY_STATES.loading);
    });
    response.on('close', () => {
      if (!response.complete) this.status = 0;
      this.#setReadyState(READY_STATES.done);
    });
    this.#setReadyState(READY_STATES.headersReceived);
  }

  #setReadyState(readyState) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
};
