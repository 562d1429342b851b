export const NOTICES = ['set-aside', 'rolled-back', 'repaired'] as const;

/** Damage that storage found, about which the user has yet to be told. */
export type Notice = (typeof NOTICES)[number];
