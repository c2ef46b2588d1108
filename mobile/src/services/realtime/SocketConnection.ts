import type { ClientFrame, ServerFrame } from '../../api/schema';
import { getRetryDelayMs } from '../backoff';

export const HEARTBEAT_INTERVAL_MS = 25_000;
/** For the handshake and for the answer to a frame. Long enough for a round trip on 2G. */
export const RESPONSE_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface ConnectionHandlers {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onClose(): void;
  onUnauthorized(): void;
}

type Timer = ReturnType<typeof setTimeout>;

function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return JSON.parse(String(data)) as ServerFrame;
  } catch {
    return undefined;
  }
}

/** Keeps one WebSocket open: it detects a dead link by heartbeat, and reconnects with backoff. */
export class SocketConnection {
  isOpen = false;
  private socket?: WebSocket;
  private failureCount = 0;
  private heartbeatTimer?: Timer;
  private responseTimer?: Timer;
  private reconnectTimer?: Timer;

  constructor(
    private readonly url: string,
    private readonly token: string,
    private readonly handlers: ConnectionHandlers,
  ) {}

  /** Does nothing while a socket is open or opening. Otherwise it skips the remaining backoff. */
  connect(): void {
    if (this.socket) return;
    clearTimeout(this.reconnectTimer);
    const socket = new WebSocket(this.url, ['bearer', this.token]);
    this.socket = socket;
    this.expectResponse();
    socket.onopen = () => {
      this.isOpen = true;
      this.restartHeartbeat();
      this.handlers.onOpen();
    };
    socket.onmessage = ({ data }) => {
      // The server accepts a socket even to close it, so only a frame proves that the connection works.
      this.failureCount = 0;
      this.restartHeartbeat();
      const frame = parseFrame(data);
      if (frame) this.handlers.onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) return this.reconnectLater();
      this.disconnect();
      this.handlers.onUnauthorized();
    };
  }

  disconnect(): void {
    for (const timer of [this.heartbeatTimer, this.responseTimer, this.reconnectTimer]) clearTimeout(timer);
    this.responseTimer = undefined;
    const { socket } = this;
    if (!socket) return;
    this.socket = undefined;
    this.isOpen = false;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    this.handlers.onClose();
  }

  reconnectLater(): void {
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount));
  }

  /** Drops the frame unless the socket is open. The server answers every frame but `leave`. */
  sendFrame(frame: ClientFrame): void {
    if (!this.isOpen) return;
    if (frame.type !== 'leave') this.expectResponse();
    this.socket?.send(JSON.stringify(frame));
  }

  private expectResponse(): void {
    this.responseTimer ??= setTimeout(() => this.reconnectLater(), RESPONSE_TIMEOUT_MS);
  }

  private restartHeartbeat(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => this.sendFrame({ type: 'ping' }), HEARTBEAT_INTERVAL_MS);
  }
}
