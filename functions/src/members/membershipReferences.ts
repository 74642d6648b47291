import type { Firestore } from 'firebase-admin/firestore';

/** Returns the three documents that together record the membership of `userId` in `fieldId`. */
export function getMembershipReferences(firestore: Firestore, fieldId: string, userId: string) {
  return {
    field: firestore.doc(`fields/${fieldId}`),
    member: firestore.doc(`fields/${fieldId}/members/${userId}`),
    invitation: firestore.doc(`users/${userId}/invitations/${fieldId}`),
  };
}
