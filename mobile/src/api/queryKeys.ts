/** The first elements of every query key. Invalidating a key also invalidates each key that extends it. */
export const queryKeys = {
  health: ['health'],
  cities: ['cities'],
  me: ['me'],
  ownProvider: ['own-provider'],
  providerOverview: ['provider-overview'],
  providers: ['providers'],
  favourites: ['favourites'],
  blocks: ['blocks'],
  requestLists: ['request-lists'],
  inbox: ['inbox'],
  sentOffers: ['sent-offers'],
  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread-count'],
  /** Outside `notifications`, which each new notification refreshes. */
  notificationSettings: ['notification-settings'],
  reviewer: ['reviewer'],
  request: (requestId: string) => ['request', requestId],
  requestDetail: (requestId: string) => ['request', requestId, 'detail'],
  requestOffers: (requestId: string) => ['request', requestId, 'offers'],
  requestThreads: (requestId: string) => ['request', requestId, 'threads'],
  requestMessages: (requestId: string) => ['messages', requestId],
  messages: (requestId: string, providerId: string) => ['messages', requestId, providerId],
} as const;

/** Every list in which a request can appear. */
export const REQUEST_LIST_KEYS = [
  queryKeys.requestLists,
  queryKeys.inbox,
  queryKeys.sentOffers,
  queryKeys.providerOverview,
];
