import type { Page } from '@playwright/test';

function createSignal() {
  let fire = () => {};
  const fired = new Promise<void>((resolve) => (fire = resolve));
  return { fire, fired };
}

/** Lets the server answer the next request to `urlPattern`, and withholds the response until released. */
export async function holdResponse(page: Page, urlPattern: string) {
  const held = createSignal();
  const released = createSignal();
  const delivered = createSignal();
  await page.route(
    urlPattern,
    async (route) => {
      const response = await route.fetch();
      held.fire();
      await released.fired;
      await route.fulfill({ response });
      delivered.fire();
    },
    { times: 1 },
  );
  return {
    waitUntilHeld: () => held.fired,
    async releaseResponse() {
      released.fire();
      await delivered.fired;
    },
  };
}

/** Lets the server handle the next `requestCount` requests to `urlPattern`, and drops their responses. */
export async function dropResponses(page: Page, urlPattern: string, requestCount: number) {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: requestCount },
  );
}

/** Accepts the live socket without connecting it, as a network that blocks WebSockets does. */
export async function blockLiveSocket(page: Page) {
  await page.routeWebSocket('**/live', () => {});
}

/** Withholds the messages that the app sends on its live socket between the two returned calls. */
export async function interceptLiveSocket(page: Page) {
  let gate = Promise.resolve();
  const released = createSignal();
  const connected = createSignal();
  await page.routeWebSocket('**/live', (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((message) => gate.then(() => serverSocket.send(message)));
    serverSocket.onMessage((message) => {
      socket.send(message);
      if (message.includes('pong')) connected.fire();
    });
  });
  return {
    waitUntilConnected: () => connected.fired,
    holdMessages: () => void (gate = released.fired),
    releaseMessages: released.fire,
  };
}
