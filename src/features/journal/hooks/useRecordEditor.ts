import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';

import { showErrorToast, showToast } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDevice } from '@/hooks/useDependencies';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFields } from '@/hooks/useFields';
import type { MediaLocator } from '@/hooks/useMediaUrl';
import type { LocationFix } from '@/platform/location';
import { applyLocationFix, hasUnsavedInput, type Draft } from '@domain/journal/draft';
import { buildDraftContent, completeDraftSchema } from '@domain/journal/draftContent';
import type { RecordMedia } from '@domain/journal/record';

import { useDraftStore } from './useDrafts';
import { useJournalOutbox, useUnsyncedItems } from './useJournalOutbox';

/** The editor's form. It stores each change as a draft until the user saves or discards it. */
export function useRecordEditor(initialDraft: Draft, isRecording: boolean) {
  const { recordId, base } = initialDraft;
  const navigation = useAppNavigation();
  const { crashReporter } = useDevice();
  const fields = useFields();
  const outbox = useJournalOutbox();
  const unsyncedItem = useUnsyncedItems().get(recordId);
  const draftStore = useDraftStore();
  const form = useForm({ defaultValues: initialDraft, resolver: zodResolver(completeDraftSchema) });
  const draft = useWatch({ control: form.control, compute: values => values });
  const [temporaryUri, setTemporaryUri] = useState<string>();
  const isClosedRef = useRef(false);
  const hasUnsavedWork = hasUnsavedInput(draft);
  const mediaUri = draft.media ? (temporaryUri ?? draftStore.getDraftMediaUri(draft)) : undefined;

  const persistDraft = useEffectEvent(() => {
    if (isClosedRef.current) return;
    // A temporary file does not survive a restart.
    const media = temporaryUri && draft.media ? (draft.original?.media ?? null) : draft.media;
    const write = hasUnsavedWork
      ? draftStore.writeDraft({ ...draft, media })
      : draftStore.removeDraft(recordId);
    // The form keeps the values after a failed write, and Save reports a full disk.
    write.catch(() => undefined);
  });
  useEffect(() => persistDraft(), [draft]);

  function deleteDraft() {
    draftStore.removeDraftWithMedia(recordId).catch(crashReporter.captureError);
  }

  // A draft without input can still have the file of a removed photo or recording.
  const handleUnmount = useEffectEvent(() => {
    if (!hasUnsavedWork) deleteDraft();
  });
  useEffect(() => () => handleUnmount(), []);

  function closeDraft() {
    isClosedRef.current = true;
    deleteDraft();
  }

  const { allowLeaving } = useDiscardGuard({
    hasUnsavedWork: hasUnsavedWork || isRecording,
    title: draft.original ? 'Discard your changes?' : 'Discard this entry?',
    message: 'What you added here hasn’t been saved to your journal.',
    onDiscard: closeDraft,
  });

  const save = useMutation({
    mutationFn: (completeDraft: Draft) =>
      outbox.saveRecord({
        recordId,
        base,
        mediaUri,
        content: buildDraftContent(completeDraft, fields),
      }),
    onSuccess() {
      closeDraft();
      allowLeaving();
      showToast('Saved to your journal');
      navigation.goBack();
    },
  });

  function updateDraft(changes: Partial<Draft>) {
    form.setValues(values => ({ ...values, ...changes }));
    if (form.formState.isSubmitted) void form.trigger();
  }

  // The rendered draft can lag behind, and a fix must not replace the position of a gallery photo.
  function applyFix(fix: LocationFix) {
    updateDraft(applyLocationFix(form.getValues(), fix));
  }

  /** Applies `changes` with the media. On a full disk the temporary file stays in use. */
  async function attachMedia(media: RecordMedia, uri: string, changes: Partial<Draft> = {}) {
    try {
      await draftStore.storeDraftMedia(recordId, media, uri);
      setTemporaryUri(undefined);
    } catch (error) {
      setTemporaryUri(uri);
      showErrorToast(error);
    }
    updateDraft({ ...changes, media });
  }

  function getMediaLocator(): MediaLocator | null {
    if (mediaUri) return { uri: mediaUri };
    return draft.media && (unsyncedItem?.mediaLocator ?? { mediaId: draft.media.id });
  }

  // The invalid input can be below the visible part of the form.
  function handleInvalid(errors: FieldErrors<Draft>) {
    if (errors.takenAt?.message) showToast(errors.takenAt.message, 'error');
  }

  return {
    draft,
    control: form.control,
    errors: form.formState.errors,
    mediaLocator: getMediaLocator(),
    updateDraft,
    applyFix,
    attachMedia,
    saveDraft: () => void form.handleSubmit(values => save.mutate(values), handleInvalid)(),
    isSaving: save.isPending || save.isSuccess,
    saveError: save.error,
  };
}
export type RecordEditorState = ReturnType<typeof useRecordEditor>;
