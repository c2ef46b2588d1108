import type { EventResponse, MessageResponse, PageEventResponse } from '../../api/schema';

/** `message` is null for a hidden message, and for an event that was fetched over HTTP. */
export interface RequestEvent {
  event: EventResponse;
  message: MessageResponse | null;
}

export interface ChannelHandlers {
  fetchEvents(requestId: string, since: string | null): Promise<PageEventResponse>;
  onEvent(requestEvent: RequestEvent): void;
  /** Data that was fetched before this call may lack events that the channel will not deliver. */
  onFirstJoin(requestId: string): void;
}

/**
 * Delivers each event of one request once and in order. The cursor is always a time that the server
 * assigned, in a fixed-width format that is compared as a string, so the phone's clock plays no part.
 */
export class RequestChannel {
  subscriberCount = 0;
  private hasJoined = false;
  private pendingJoinCount = 0;
  private cursor: string | null = null;
  /** Holds live events from the join until the catch-up has ended. */
  private buffer: RequestEvent[] | null = [];

  constructor(
    readonly requestId: string,
    private readonly handlers: ChannelHandlers,
  ) {}

  /** Call it with each join frame. A running catch-up then no longer releases the held events. */
  beginJoin(): void {
    this.pendingJoinCount += 1;
    this.buffer = [];
  }

  /** Call it when the pending joins will not complete. */
  cancelJoins(): void {
    this.pendingJoinCount = 0;
    this.buffer = [];
  }

  /** Rejects if the missed events cannot be fetched. Live events are then held until the next join. */
  async completeJoin(lastEventAt: string | null): Promise<void> {
    const { buffer } = this;
    this.pendingJoinCount = Math.max(0, this.pendingJoinCount - 1);
    // Events between a leave and the next join are missed, so only the last join's answer counts.
    if (!buffer || this.pendingJoinCount > 0) return;
    if (!this.hasJoined) {
      this.hasJoined = true;
      this.cursor = lastEventAt;
      this.handlers.onFirstJoin(this.requestId);
    }
    if (lastEventAt !== null && this.isAfterCursor(lastEventAt)) await this.fetchMissedEvents();
    if (this.buffer !== buffer) return;
    this.buffer = null;
    for (const requestEvent of buffer) this.deliverEvent(requestEvent);
  }

  /** Delivers the events after the cursor. Without a cursor, that is the request's whole history. */
  async fetchMissedEvents(): Promise<void> {
    let page: PageEventResponse;
    do {
      page = await this.handlers.fetchEvents(this.requestId, this.cursor);
      for (const event of page.items) this.deliverEvent({ event, message: null });
    } while (page.nextCursor !== null);
  }

  receiveEvent(requestEvent: RequestEvent): void {
    if (this.buffer) this.buffer.push(requestEvent);
    else this.deliverEvent(requestEvent);
  }

  /** Makes the next join replace the cursor, which belongs to one user's view of the request. */
  reset(): void {
    this.hasJoined = false;
  }

  private isAfterCursor(time: string): boolean {
    return this.cursor === null || time > this.cursor;
  }

  private deliverEvent(requestEvent: RequestEvent): void {
    if (!this.isAfterCursor(requestEvent.event.occurredAt)) return;
    this.cursor = requestEvent.event.occurredAt;
    this.handlers.onEvent(requestEvent);
  }
}
