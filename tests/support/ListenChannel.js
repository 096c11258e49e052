const { once } = require('node:events');
const { request } = require('node:http');

/**
 * One WebChannel session of Firestore's Listen call, as read from its requests. The emulator keeps serving the
 * targets of a closed session, and every write then takes longer, so tests remove them with `removeTargets`.
 */
exports.ListenChannel = class ListenChannel {
  sessionId = null;
  #url;
  #targetIds = new Set();
  #messageCount = 0;

  constructor(url) {
    this.#url = url;
  }

  static carriesMessages(method, url) {
    return method === 'POST' && url.pathname.endsWith('/Listen/channel') && !url.searchParams.has('TYPE');
  }

  /** A session's first request has no session id; `responseText` supplies it. */
  recordHandshake(responseText) {
    this.sessionId = /\["c","(.+?)"/.exec(responseText)?.[1] ?? null;
  }

  recordMessages(requestBody) {
    const fields = new URLSearchParams(requestBody);
    const count = Number(fields.get('count'));
    for (let index = 0; index < count; index += 1) {
      const { addTarget, removeTarget } = JSON.parse(fields.get(`req${index}___data__`));
      if (addTarget) this.#targetIds.add(addTarget.targetId);
      else this.#targetIds.delete(removeTarget);
    }
    this.#messageCount = Number(fields.get('ofs')) + count;
  }

  async removeTargets() {
    if (this.sessionId === null || this.#targetIds.size === 0) return;
    const database = this.#url.searchParams.get('database');
    const query = new URLSearchParams({ VER: 8, database, SID: this.sessionId, RID: 0, AID: 0 });
    const body = new URLSearchParams({ count: this.#targetIds.size, ofs: this.#messageCount });
    [...this.#targetIds].forEach((removeTarget, index) =>
      body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
    );

    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    const removal = request(new URL(`?${query}`, this.#url), { method: 'POST', headers, agent: false });
    const [response] = await once(removal.end(body.toString()), 'response');
    response.resume();
  }
};
