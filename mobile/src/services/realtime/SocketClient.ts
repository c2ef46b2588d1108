import { ApiError } from '../../api/errors';
import type {
  ErrorFrame,
  MessageResponse,
  NotificationResponse,
  SendMessageFrame,
  ServerFrame,
} from '../../api/schema';
import { type ChannelHandlers, RequestChannel } from './RequestChannel';
import { SocketConnection } from './SocketConnection';

const CHANNEL_PREFIX = 'request:';

export interface SessionHandlers {
  onOpen(): void;
  onNotification(notification: NotificationResponse): void;
  onUnauthorized(): void;
}

interface PendingMessage {
  resolve(message: MessageResponse): void;
  reject(error: ApiError): void;
}

/** The app's one socket. Screens subscribe at any time; it connects only between `start` and `stop`. */
export class SocketClient {
  private connection?: SocketConnection;
  private readonly channels = new Map<string, RequestChannel>();
  private readonly pendingMessages = new Map<string, PendingMessage>();

  constructor(private readonly channelHandlers: ChannelHandlers) {}

  get isOpen(): boolean {
    return this.connection?.isOpen ?? false;
  }

  start(url: string, token: string, handlers: SessionHandlers): void {
    this.connection = new SocketConnection(url, token, {
      onOpen: () => {
        this.joinChannels();
        handlers.onOpen();
      },
      onFrame: (frame) => this.handleFrame(frame, handlers),
      onClose: () => this.handleClose(),
      onUnauthorized: handlers.onUnauthorized,
    });
  }

  stop(): void {
    this.connection?.disconnect();
    this.connection = undefined;
    for (const channel of this.channels.values()) channel.reset();
  }

  /** Connects at once. If the socket looks open, it checks that it still is and catches up. */
  resume(): void {
    if (!this.isOpen) return this.connection?.connect();
    this.connection?.sendFrame({ type: 'ping' });
    this.joinChannels();
  }

  /** Disconnects until `resume`. */
  pause(): void {
    this.connection?.disconnect();
  }

  /** Returns a function that ends the subscription. The cursor is kept for the next one. */
  subscribe(requestId: string): () => void {
    const channelName = CHANNEL_PREFIX + requestId;
    const channel = this.channels.get(channelName) ?? new RequestChannel(requestId, this.channelHandlers);
    this.channels.set(channelName, channel);
    channel.subscriberCount += 1;
    if (channel.subscriberCount === 1) this.joinChannel(channel);
    return () => {
      channel.subscriberCount -= 1;
      if (channel.subscriberCount === 0) this.connection?.sendFrame({ type: 'leave', channel: channelName });
    };
  }

  isSubscribed(requestId: string): boolean {
    return Boolean(this.channels.get(CHANNEL_PREFIX + requestId)?.subscriberCount);
  }

  /** Fetches the new events of each subscribed request over HTTP. The next call repeats a failed fetch. */
  async pollEvents(): Promise<void> {
    await Promise.allSettled(this.getSubscribedChannels().map((channel) => channel.fetchMissedEvents()));
  }

  /** Call it while `isOpen`. Rejects with the ApiError that the same message would get over HTTP. */
  sendMessage(message: Omit<SendMessageFrame, 'type'> & { id: string }): Promise<MessageResponse> {
    return new Promise<MessageResponse>((resolve, reject) => {
      this.pendingMessages.set(message.id, { resolve, reject });
      this.connection?.sendFrame({ ...message, type: 'message' });
    }).finally(() => this.pendingMessages.delete(message.id));
  }

  private getSubscribedChannels(): RequestChannel[] {
    return [...this.channels.values()].filter((channel) => channel.subscriberCount > 0);
  }

  private joinChannel(channel: RequestChannel): void {
    if (!this.isOpen) return;
    channel.beginJoin();
    this.connection?.sendFrame({ type: 'join', channel: CHANNEL_PREFIX + channel.requestId });
  }

  private joinChannels(): void {
    for (const channel of this.getSubscribedChannels()) this.joinChannel(channel);
  }

  private handleFrame(frame: ServerFrame, handlers: SessionHandlers): void {
    if (frame.type === 'joined') {
      this.channels
        .get(frame.channel)
        ?.completeJoin(frame.lastEventAt)
        .catch((error: unknown) => this.handleJoinFailure(error));
    } else if (frame.type === 'ack') {
      this.pendingMessages.get(frame.message.id)?.resolve(frame.message);
    } else if (frame.type === 'error') {
      this.handleErrorFrame(frame);
    } else if (frame.type === 'notification') {
      handlers.onNotification(frame.notification);
    } else if ('event' in frame) {
      this.channels.get(CHANNEL_PREFIX + frame.event.requestId)?.receiveEvent(frame);
    }
  }

  private handleErrorFrame(frame: ErrorFrame): void {
    const error = new ApiError(
      frame.status,
      frame.code,
      frame.message,
      frame.fieldErrors,
      frame.retryAfterSeconds,
    );
    if (frame.id) this.pendingMessages.get(frame.id)?.reject(error);
    if (!frame.channel) return;
    this.channels.get(frame.channel)?.cancelJoins();
    this.handleJoinFailure(error);
  }

  /** A new connection repeats the join. A request that is no longer visible has no events to miss. */
  private handleJoinFailure(error: unknown): void {
    if (this.isOpen && error instanceof ApiError && error.isTransient) this.connection?.reconnectLater();
  }

  private handleClose(): void {
    for (const channel of this.channels.values()) channel.cancelJoins();
    for (const [id, { reject }] of this.pendingMessages) {
      reject(new ApiError(0, 'network_error', `the socket closed before the ack of message id=${id}`));
    }
  }
}
