const StreamingXmlHttpRequest = require('./StreamingXmlHttpRequest');
const { ListenChannel } = require('../support/ListenChannel');

const channelsBySessionId = new Map();

/** Firestore's transport in tests. It removes a listen channel's targets when the SDK closes the channel. */
module.exports = class EmulatorXmlHttpRequest extends StreamingXmlHttpRequest {
  #url = null;
  #carriesMessages = false;
  #isAborted = false;

  open(method, url) {
    this.#url = new URL(url);
    this.#carriesMessages = ListenChannel.carriesMessages(method, this.#url);
    super.open(method, url);
  }

  send(body) {
    const channel = channelsBySessionId.get(this.#url.searchParams.get('SID'));
    if (channel && this.#url.searchParams.get('TYPE') === 'terminate') {
      channelsBySessionId.delete(channel.sessionId);
      void channel.removeTargets().then(() => super.send(body));
      return;
    }
    if (this.#carriesMessages) (channel ?? this.#openChannel()).recordMessages(body);
    super.send(body);
  }

  /** Messages are numbered, so one that was recorded must also be delivered. */
  abort() {
    this.#isAborted = true;
    this.onreadystatechange = null;
    if (!this.#carriesMessages) super.abort();
  }

  #openChannel() {
    const channel = new ListenChannel(this.#url);
    this.onprogress = () => {
      channel.recordHandshake(this.responseText);
      if (this.#isAborted) void channel.removeTargets();
      else if (channel.sessionId !== null) channelsBySessionId.set(channel.sessionId, channel);
    };
    return channel;
  }
};
