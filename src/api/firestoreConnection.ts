import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/** After a failed connection, Firestore rejects every read until a backoff of up to a minute ends. */
export function resetConnectionBackoff(firestore: Firestore): void {
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}
