const { testEnvironment } = require('jest-expo/jest-preset');
const ws = require('ws');

/** Like React Native's WebSocket, and unlike that of `ws`, it does not throw an unhandled `error` event. */
class WebSocket extends ws.WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

/** Gives each test file a production server, and Node's network in place of the phone's native one. */
module.exports = class ServerEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    const { startProductionStack } = require('tsx/cjs/api').require(
      '../../../../server/test/support/server-process.ts',
      module.filename,
    );
    this.stack = await startProductionStack();
    for (const [name, value] of Object.entries({ testServer: this.stack, fetch, WebSocket })) {
      Object.defineProperty(this.global, name, { value, configurable: true });
    }
  }

  async teardown() {
    await this.stack?.stopStack();
    await super.teardown();
  }
};
