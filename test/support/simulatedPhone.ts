import { ConnectionError } from '@/api/errors';
import { buildUnsyncedItems, mergeItems } from '@/features/journal/services/journalItems';
import { createJournalOutbox, type JournalOutbox } from '@/features/journal/services/journalOutbox';
import { createDeviceMediaStore } from '@dev/createDeviceMediaStore';
import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import type { JournalRecord } from '@domain/journal/record';
import { syncJournalContract, type RecordMutation } from '@domain/journal/sync';
import { createMediaUploadContract } from '@domain/media/media';

import { createFakeFileStore } from '../fakes/fakeFiles';
import { createFakeStorage } from '../fakes/fakeStorage';

export type NetworkFault =
  'none' | 'delayed_request' | 'lost_response' | 'expired_token' | 'failed_upload';

interface Connection {
  outbox: JournalOutbox;
  fault: NetworkFault;
  /** Runs once, while the first upload or request is in flight. */
  interrupt?: () => Promise<void>;
}

/** The production outbox on an in-memory device. It reaches the server only during `connect`. */
export function createSimulatedPhone(owner: Caller) {
  const storage = createFakeStorage();
  const files = createFakeFileStore();
  const delayedRequests: RecordMutation[][] = [];
  let knownRecords: JournalRecord[] = [];
  let connection: Connection | null = null;
  let session = startSession(owner);

  function requireConnection(outbox: JournalOutbox): Connection {
    if (connection?.outbox !== outbox) throw new ConnectionError('Phone is offline');
    return connection;
  }

  async function runInterruption(activeConnection: Connection) {
    const { interrupt } = activeConnection;
    activeConnection.interrupt = undefined;
    await interrupt?.();
  }

  function startSession(user: Caller): { user: Caller; outbox: JournalOutbox; stop: () => void } {
    const outbox: JournalOutbox = createJournalOutbox({
      userId: user.userId,
      storage,
      files,
      crashReporter: { captureError: () => undefined },
      mediaStore: {
        ...createDeviceMediaStore(files),
        async put(file, uri) {
          const activeConnection = requireConnection(outbox);
          const { objectKey, upload } = await invokeCallable(
            session.user,
            createMediaUploadContract,
            file,
          );
          await runInterruption(activeConnection);
          files.isUploadFailing = activeConnection.fault === 'failed_upload';
          if (upload) await files.upload(uri, upload.url, upload.headers);
          return { objectKey };
        },
      },
      async syncJournal(input) {
        const activeConnection = requireConnection(outbox);
        const { fault } = activeConnection;
        await runInterruption(activeConnection);
        if (fault === 'delayed_request') {
          delayedRequests.push(input.mutations);
          throw new ConnectionError('Request timed out');
        }
        const caller = fault === 'expired_token' ? null : session.user;
        const output = await invokeCallable(caller, syncJournalContract, input);
        if (fault === 'lost_response') throw new ConnectionError('Response was lost');
        for (const { recordId, record } of output.results) {
          knownRecords = [
            ...knownRecords.filter(({ id }) => id !== recordId),
            ...(record ? [record] : []),
          ];
        }
        return output;
      },
    });
    return { user, outbox, stop: outbox.start() };
  }

  return {
    files,
    delayedRequests,
    getOutbox: () => session.outbox,
    stop: () => session.stop(),
    setKnownRecords(records: JournalRecord[]) {
      knownRecords = records;
    },
    listItems() {
      return mergeItems(
        knownRecords,
        buildUnsyncedItems(session.outbox.getItems(), owner.userId, files),
        {},
      );
    },
    /** Ends the session, as a kill or a sign-out does, and starts one as `user`. */
    async restartAs(user: Caller) {
      session.stop();
      session = startSession(user);
      await session.outbox.load();
    },
    async connect(fault: NetworkFault, interrupt?: () => Promise<void>) {
      const { outbox } = session;
      await outbox.flush();
      connection = { outbox, fault, interrupt };
      await outbox.flush();
      // An edit by `interrupt` has queued another flush.
      if (interrupt) await outbox.flush();
      connection = null;
      // The retry timer can have started a flush that is still in flight.
      await outbox.flush();
    },
  };
}
export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
