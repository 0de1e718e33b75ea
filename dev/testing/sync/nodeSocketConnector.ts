import { WebSocket } from 'ws';
import type { SocketConnector } from '../../../src/platform/Network';

export const nodeSocketConnector: SocketConnector = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.on('open', () => handlers.onOpen());
    socket.on('message', data => handlers.onMessage(String(data)));
    // `close` follows each `error`, which Node would throw without a listener.
    socket.on('error', () => undefined);
    socket.on('close', () => handlers.onClose());
    return { send: text => socket.send(text), close: () => socket.terminate() };
  },
};
