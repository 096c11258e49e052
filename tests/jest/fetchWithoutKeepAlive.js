const nodeFetch = fetch;

/** A server can close an idle connection unnoticed while Jest compiles modules, so none is reused. */
module.exports = function fetchWithoutKeepAlive(input, options) {
  const headers = new Headers(options?.headers ?? input.headers);
  headers.set('Connection', 'close');
  return nodeFetch(input, { ...options, headers });
};
