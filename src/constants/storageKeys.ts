export const storageKeys = {
  /** The only key in secure storage. The others are in AsyncStorage. */
  session: 'session',
  preferences: 'preferences',
  queryCache: 'query-cache',
  pendingPayments: 'pending-payments',
  pingQueue: 'ping-queue',
  /** The user to whom `pendingPayments` and `pingQueue` belong. */
  lastUserId: 'last-user-id',
} as const;
