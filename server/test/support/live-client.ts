import { once } from 'node:events';
import {
  LIVE_PATH,
  type ClientMessage,
  type LiveEvent,
  type ServerMessage,
} from '@atobanashi/contract/live';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { MemberClient } from '../../dev/api-client';

/** Opens a socket that has not authenticated. It is closed when the test ends. */
export async function openSocket(serverUrl: string) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH);
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { socket, closeCode };
}

/** Connects as `member`, and resolves once the server watches `watchedIds` for the socket. */
export async function connectLive(member: MemberClient, watchedIds: string[] = []) {
  const { socket, closeCode } = await openSocket(member.serverUrl);
  const messages: ServerMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const sendMessage = (message: ClientMessage) => socket.send(JSON.stringify(message));

  /** Returns the first message, past or future, that has all of `expectedFields`. */
  async function waitForMessage(expectedFields: Partial<ServerMessage>) {
    const isMatch = (message: ServerMessage) =>
      Object.entries(expectedFields).every(([name, value]) => Reflect.get(message, name) === value);
    while (!messages.some(isMatch)) {
      if (socket.readyState === socket.CLOSED)
        throw new Error(`The socket closed with code ${await closeCode}`);
      await Promise.race([once(socket, 'message'), closeCode]);
    }
    return messages.find(isMatch);
  }

  function getEvents() {
    return messages.filter(
      (message): message is LiveEvent => message.type !== 'ready' && message.type !== 'pong',
    );
  }

  sendMessage({ type: 'auth', token: member.token });
  await waitForMessage({ type: 'ready' });
  sendMessage({ type: 'watch', ids: watchedIds });
  sendMessage({ type: 'ping' });
  await waitForMessage({ type: 'pong' });
  return { socket, closeCode, waitForMessage, getEvents };
}
