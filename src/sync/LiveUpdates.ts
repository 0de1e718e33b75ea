import type { ApiSchemas } from '../api/responseSchemas';
import { getLiveUpdatesUrl } from '../api/serverUrl';
import type { Socket, SocketConnector } from '../platform/Network';
import { BackoffRange, getRetryDelayMs } from './backoff';
import type { Session } from './sessionStorage';

export interface LiveUpdateHandlers {
  /** The server has changes, or the socket has connected and may have missed some. */
  onMessage(): void;
  /** The socket closed or failed to open, as it does when the session is revoked. */
  onDisconnect(): void;
}

/** Keeps the session's WebSocket open. The content of a message is never used. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly sockets: SocketConnector,
    private readonly session: Session,
    private readonly backoffRange: BackoffRange,
    private readonly handlers: LiveUpdateHandlers,
  ) {}

  /** Replaces the current socket, which a change of network leaves open but dead. */
  connect(): void {
    this.disconnect();
    const { serverUrl, token } = this.session;
    const authentication: ApiSchemas['LiveAuthentication'] = {
      type: 'authenticate',
      token,
    };
    const socket = this.sockets.connect(getLiveUpdatesUrl(serverUrl), {
      onOpen: () => socket.send(JSON.stringify(authentication)),
      onMessage: () => {
        this.failureCount = 0;
        this.handlers.onMessage();
      },
      onClose: () => {
        if (this.socket === socket) {
          this.scheduleReconnect();
          this.handlers.onDisconnect();
        }
      },
    });
    this.socket = socket;
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    clearTimeout(this.timer);
    socket?.close();
  }

  private scheduleReconnect(): void {
    this.socket = null;
    this.failureCount += 1;
    this.timer = setTimeout(
      () => this.connect(),
      getRetryDelayMs(this.failureCount, this.backoffRange),
    );
  }
}
