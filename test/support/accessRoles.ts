/** The callers of the access matrix, by their relation to one field. */
export const ROLES = [
  'signedOut',
  'unverified',
  'stranger',
  'invitee',
  'removedEditor',
  'editor',
  'owner',
] as const;
export type Role = (typeof ROLES)[number];

export const VERIFIED_USERS: Role[] = ['stranger', 'invitee', 'removedEditor', 'editor', 'owner'];
export const MEMBERS: Role[] = ['editor', 'owner'];
