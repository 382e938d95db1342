// tsx wraps functions in `__name`, also those that a scene passes into the page.
globalThis.__name = (target) => target;

// Metro's reload sockets stay closed, so that an edit does not reload a test.
globalThis.WebSocket = new Proxy(WebSocket, {
  construct(Socket, [url]) {
    if (!/\/(hot|message)$/.test(url)) return new Socket(url);
    return Object.assign(new EventTarget(), { send: () => undefined, close: () => undefined });
  },
});
