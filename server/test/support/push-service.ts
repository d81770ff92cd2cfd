import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

interface Message {
  to: string;
  body: string;
}

interface ServiceResponse {
  status: number;
  body: unknown;
}

export function createRequestError(status: number, code: string, details?: object) {
  return { status, body: { errors: [{ code, message: code, details }] } };
}

function createMessageError(token: string, error: string) {
  return { status: 'error', message: `"${token}" failed`, details: { error } };
}

function createState() {
  return {
    acceptedMessages: [] as Message[],
    /** Each answers one request in place of the normal response. */
    queuedResponses: [] as ServiceResponse[],
    ticketErrorsByToken: new Map<string, string>(),
    receiptErrorsByToken: new Map<string, string>(),
    projectsByToken: new Map<string, string>(),
    areReceiptsReady: true,
    requiredAccessToken: undefined as string | undefined,
  };
}

/** Starts a loopback server with the tickets, receipts, errors and limits that Expo documents. */
export async function startPushService() {
  const state = createState();
  const tokensByTicketId = new Map<string, string>();

  function createTickets(messages: Message[]): ServiceResponse {
    if (messages.length > 100) return createRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const tokensByProject: Record<string, string[]> = {};
    for (const { to } of messages)
      (tokensByProject[state.projectsByToken.get(to) ?? '@owner/atobanashi'] ??= []).push(to);
    if (Object.keys(tokensByProject).length > 1)
      return createRequestError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);

    const data = messages.map((message) => {
      const error = state.ticketErrorsByToken.get(message.to);
      if (error) return createMessageError(message.to, error);
      const id = randomUUID();
      tokensByTicketId.set(id, message.to);
      state.acceptedMessages.push(message);
      return { status: 'ok', id };
    });
    return { status: 200, body: { data } };
  }

  function getReceipts({ ids }: { ids: string[] }): ServiceResponse {
    if (ids.length > 1000) return createRequestError(400, 'PUSH_TOO_MANY_RECEIPTS');
    const data: Record<string, object> = {};
    for (const id of ids) {
      const token = tokensByTicketId.get(id);
      if (!token || !state.areReceiptsReady) continue;
      const error = state.receiptErrorsByToken.get(token);
      data[id] = error ? createMessageError(token, error) : { status: 'ok' };
    }
    return { status: 200, body: { data } };
  }

  function routeRequest(input: unknown, path?: string, authorization?: string): ServiceResponse {
    if (state.requiredAccessToken && authorization !== `Bearer ${state.requiredAccessToken}`)
      return createRequestError(401, 'UNAUTHORIZED');
    if (path === '/--/api/v2/push/send') return createTickets(input as Message[]);
    if (path === '/--/api/v2/push/getReceipts') return getReceipts(input as { ids: string[] });
    return createRequestError(404, 'NOT_FOUND');
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const input = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const { status, body } =
      state.queuedResponses.shift() ??
      routeRequest(input, request.url, request.headers.authorization);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    resetState() {
      Object.assign(state, createState());
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
