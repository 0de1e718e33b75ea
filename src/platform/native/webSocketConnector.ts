import type { SocketConnector } from '../Network';

export const webSocketConnector: SocketConnector = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(String(event.data));
    // A failed connection emits `error` and then `close`.
    socket.onclose = () => handlers.onClose();
    return { send: text => socket.send(text), close: () => socket.close() };
  },
};
