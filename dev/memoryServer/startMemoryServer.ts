import { once } from 'node:events';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket, WebSocketServer } from 'ws';
import type { GoServer } from '../server/startGoServer';
import type { MemoryAccount } from './MemoryAccount';
import { ApiResponse, createErrorResponse, MemoryApi } from './MemoryApi';

export interface Switches {
  /** Delays each response by this many milliseconds. The request still takes effect. */
  slow: number;
  /** Drops each connection. */
  unreachable: boolean;
  /** Answers each request with this HTTP status; 0 is off. */
  refuse: number;
}

export interface MemoryServer extends GoServer {
  /** Also set by `POST /dev/switches`. */
  switches: Switches;
}

export interface MemoryServerOptions {
  /** The default is a free port. */
  port?: number;
  onCode?(email: string, code: string): void;
}

const SWITCHES_PATH = '/dev/switches';
const CLOSE_UNAUTHORIZED = 4401;
/** The browser preview calls from another port of this computer. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function sendResponse(response: ServerResponse, { status, body }: ApiResponse) {
  const isPhoto = Buffer.isBuffer(body);
  response.writeHead(status, {
    'Content-Type': isPhoto ? 'image/jpeg' : 'application/json',
  });
  response.end(isPhoto ? body : JSON.stringify(body));
}

function acceptSockets(sockets: WebSocketServer, api: MemoryApi): void {
  const accounts = new WeakMap<WebSocket, MemoryAccount>();
  sockets.on('connection', socket =>
    socket.once('message', message => {
      const token = /"token":"([^"]*)"/.exec(String(message))?.[1];
      const account = api.accountsByToken.get(token ?? '');
      if (account) {
        accounts.set(socket, account);
        socket.send(JSON.stringify({ type: 'ready' }));
      } else {
        socket.close(CLOSE_UNAUTHORIZED);
      }
    }),
  );
  api.onChange = account =>
    [...sockets.clients]
      .filter(socket => accounts.get(socket) === account)
      .forEach(socket => socket.send(JSON.stringify({ type: 'changed' })));
}

/** Starts the stand-in for the sync server on loopback. It forgets everything when it stops. */
export async function startMemoryServer({
  port = 0,
  onCode,
}: MemoryServerOptions = {}): Promise<MemoryServer> {
  const api = new MemoryApi();
  const switches: Switches = { slow: 0, unreachable: false, refuse: 0 };
  api.onCode = onCode ?? api.onCode;

  async function serve(request: IncomingMessage, response: ServerResponse) {
    const { method = 'GET', headers } = request;
    const url = new URL(request.url ?? '/', 'http://localhost');
    const body: unknown = JSON.parse((await text(request)) || 'null');
    if (headers.origin && LOOPBACK_ORIGIN.test(headers.origin)) {
      response.setHeader('Access-Control-Allow-Origin', headers.origin);
      response.setHeader('Access-Control-Allow-Methods', '*');
      response.setHeader('Access-Control-Allow-Headers', 'Authorization, *');
    }
    if (method === 'OPTIONS') {
      sendResponse(response, { status: 204 });
    } else if (url.pathname === SWITCHES_PATH) {
      sendResponse(response, {
        status: 200,
        body: Object.assign(switches, body),
      });
    } else if (switches.unreachable) {
      request.socket.destroy();
    } else if (switches.refuse) {
      // No `ApiError` body, as from a proxy: the client goes by the status.
      sendResponse(response, { status: switches.refuse });
    } else {
      const token = headers.authorization?.replace('Bearer ', '') ?? '';
      const result = api.handleRequest({ method, url, token, body });
      await sleep(switches.slow, undefined, { ref: false });
      sendResponse(response, result);
    }
  }

  const server = createServer((request, response) =>
    serve(request, response).catch(() =>
      sendResponse(response, createErrorResponse(400, 'invalid_request')),
    ),
  );
  const sockets = new WebSocketServer({
    server,
    path: '/sync/live',
    verifyClient: () => !switches.unreachable && !switches.refuse,
  });
  acceptSockets(sockets, api);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    switches,
    async getSignInCode(email) {
      const code = api.getSignInCode(email);
      if (code === undefined) {
        throw new Error(`no code was sent to ${email}`);
      }
      return code;
    },
    async stop() {
      sockets.clients.forEach(socket => socket.terminate());
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
