import type { MessageResponse, NotificationResponse, ThreadResponse } from '../src/api/schema';
import { CREATED_AT } from './builders';

export const THREAD_KEY = { requestId: 'request-1', providerId: 'provider-1' };

export const NOTIFICATION_SETTINGS = {
  requests: true,
  offers: true,
  jobs: true,
  messages: true,
  reminders: true,
  email: true,
};

/** The customer's view. */
export function buildThread(overrides: Partial<ThreadResponse> = {}): ThreadResponse {
  return {
    ...THREAD_KEY,
    counterpartId: 'provider-1',
    counterpartName: 'Samer Odeh',
    counterpartReadAt: null,
    unreadCount: 0,
    readOnlyReason: null,
    masksContacts: false,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<MessageResponse> = {}): MessageResponse {
  return {
    ...THREAD_KEY,
    id: 'message-1',
    senderId: 'provider-1',
    text: 'On my way',
    photo: null,
    isHidden: false,
    sentAt: '2027-01-10T10:05:00.000000Z',
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<NotificationResponse> = {}): NotificationResponse {
  return {
    ...THREAD_KEY,
    id: 'notification-1',
    type: 'offer_received',
    category: 'offers',
    actorName: 'Samer Odeh',
    field: 'plumbing',
    areaId: 'nablus-rafidia',
    createdAt: CREATED_AT,
    readAt: null,
    ...overrides,
  };
}
