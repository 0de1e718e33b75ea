export type Unsubscribe = () => void;

export interface Reachability {
  /** Calls `listener` with the current state and on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, when the socket closes or fails to open. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface SocketConnector {
  /** Opens a WebSocket. */
  connect(url: string, handlers: SocketHandlers): Socket;
}
