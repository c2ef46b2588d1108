import type {
  ClientFrame,
  ErrorFrame,
  EventResponse,
  MessageResponse,
  PageEventResponse,
  ServerFrame,
} from '../src/api/schema';
import { buildMessage, THREAD_KEY } from './chatBuilders';

const EVENT_PAGE_SIZE = 20;

/** The client's end of a connection. Frames cross it in a microtask, so tests need no real time. */
class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly channels = new Set<string>();

  constructor(
    private readonly server: FakeSocketServer,
    readonly url: string,
    readonly protocols: string[],
  ) {}

  send(data: string): void {
    void Promise.resolve().then(() => this.server.handleFrame(this, JSON.parse(data)));
  }

  close(): void {
    this.server.sockets.delete(this);
  }

  receiveFrame(frame: ServerFrame): void {
    void Promise.resolve().then(() => this.onmessage?.({ data: JSON.stringify(frame) }));
  }
}

/** Speaks the protocol of /ws for one request. Creating it replaces the global WebSocket. */
export class FakeSocketServer {
  readonly sockets = new Set<FakeSocket>();
  readonly connectionAttempts: FakeSocket[] = [];
  readonly receivedFrames: ClientFrame[] = [];
  readonly events: EventResponse[] = [];
  isReachable = true;
  /** False simulates a link that is dead without having closed. */
  isResponding = true;
  messageError?: Pick<ErrorFrame, 'status' | 'code'> & Partial<Pick<ErrorFrame, 'retryAfterSeconds'>>;

  constructor() {
    const createSocket = (url: string, protocols: string[]) => this.acceptSocket(url, protocols);
    globalThis.WebSocket = jest.fn(createSocket) as unknown as typeof WebSocket;
  }

  closeSockets(code = 1006): void {
    for (const socket of [...this.sockets]) socket.onclose?.({ code });
    this.sockets.clear();
  }

  sendFrame(frame: ServerFrame): void {
    for (const socket of this.sockets) socket.receiveFrame(frame);
  }

  /** Stores an event, and sends it to the sockets that have joined the request. */
  recordEvent(overrides: Partial<EventResponse> = {}, message: MessageResponse | null = null): void {
    const eventNumber = this.events.length + 1;
    const event: EventResponse = {
      ...THREAD_KEY,
      id: `event-${eventNumber}`,
      type: message ? 'message' : 'status',
      subjectId: message?.id ?? THREAD_KEY.requestId,
      status: null,
      occurredAt: `2027-01-10T11:00:00.${String(eventNumber).padStart(6, '0')}Z`,
      ...overrides,
    };
    this.events.push(event);
    for (const socket of this.sockets) {
      if (socket.channels.has(`request:${event.requestId}`))
        socket.receiveFrame({ type: event.type, event, message });
    }
  }

  /** The body of GET /requests/{id}/events. */
  listEvents(since?: string | null): PageEventResponse {
    const events = this.events.filter(({ occurredAt }) => occurredAt > (since ?? ''));
    const items = events.slice(0, EVENT_PAGE_SIZE);
    return { items, nextCursor: events.length > items.length ? (items.at(-1)?.occurredAt ?? null) : null };
  }

  handleFrame(socket: FakeSocket, frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (!this.isResponding) return;
    if (frame.type === 'ping') {
      socket.receiveFrame({ type: 'pong' });
    } else if (frame.type === 'message') {
      socket.receiveFrame(this.buildMessageReply(frame.id ?? '', frame.text ?? null));
    } else if (frame.type === 'join') {
      socket.channels.add(frame.channel);
      const lastEventAt = this.events.at(-1)?.occurredAt ?? null;
      socket.receiveFrame({ type: 'joined', channel: frame.channel, lastEventAt });
    } else {
      socket.channels.delete(frame.channel);
    }
  }

  private buildMessageReply(id: string, text: string | null): ServerFrame {
    if (!this.messageError)
      return { type: 'ack', message: buildMessage({ id, text, senderId: 'customer-1' }) };
    const details = { message: this.messageError.code, fieldErrors: {}, retryAfterSeconds: null };
    return { type: 'error', id, channel: null, ...details, ...this.messageError };
  }

  private acceptSocket(url: string, protocols: string[]): FakeSocket {
    const socket = new FakeSocket(this, url, protocols);
    this.connectionAttempts.push(socket);
    void Promise.resolve().then(() => {
      if (!this.isReachable) return socket.onclose?.({ code: 1006 });
      this.sockets.add(socket);
      socket.onopen?.();
    });
    return socket;
  }
}
