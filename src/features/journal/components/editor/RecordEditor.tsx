import { useState } from 'react';

import {
  ActionButton,
  AppText,
  Card,
  Divider,
  ErrorNotice,
  FormInput,
  ScreenLayout,
  ScreenScroll,
} from '@/components/ui';
import type { Draft } from '@domain/journal/draft';
import { RECORD_TYPE_LABELS } from '@domain/journal/labels';
import { isPhoto, isPlantingType, type RecordType } from '@domain/journal/record';

import { useDraftLocation } from '../../hooks/useDraftLocation';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { AudioInput } from './AudioInput';
import { EntryCamera } from './EntryCamera';
import { FieldRow } from './FieldRow';
import { LocationPicker } from './LocationPicker';
import { LocationRow } from './LocationRow';
import { PhotoInput } from './PhotoInput';
import { PlantingInputs } from './PlantingInputs';
import { TimeRow } from './TimeRow';

const NOTE_PLACEHOLDERS: Record<RecordType, string> = {
  note: 'What did you see or do?',
  photo: 'What does this photo show?',
  audio: 'What is on this recording?',
  planting: 'Source, spacing, site preparation',
  cover_crop: 'Seeding method, previous crop',
  sighting: 'How many, and what were they doing?',
};

export function RecordEditor({ initialDraft }: { initialDraft: Draft }) {
  const [isRecording, setIsRecording] = useState(false);
  const editor = useRecordEditor(initialDraft, isRecording);
  const { type, original, media } = editor.draft;
  const [step, setStep] = useState<'form' | 'camera' | 'map'>(
    type === 'photo' && !media ? 'camera' : 'form',
  );
  const locationStatus = useDraftLocation(editor, step === 'camera');
  const isAudio = media ? !isPhoto(media) : type === 'audio';
  const hasSpeciesTitle = type === 'sighting' || isPlantingType(type);

  if (step === 'camera') return <EntryCamera editor={editor} onClose={() => setStep('form')} />;
  if (step === 'map') return <LocationPicker editor={editor} onClose={() => setStep('form')} />;
  return (
    <ScreenLayout
      title={`${original ? 'Edit' : 'New'} ${RECORD_TYPE_LABELS[type].toLowerCase()}`}
      footer={
        <>
          <ErrorNotice error={editor.saveError} />
          <ActionButton
            label={isRecording ? 'Stop recording to save' : 'Save'}
            isDisabled={isRecording}
            isLoading={editor.isSaving}
            onPress={editor.saveDraft}
          />
        </>
      }
    >
      <ScreenScroll>
        {isPlantingType(type) && <PlantingInputs editor={editor} />}
        {isAudio && <AudioInput editor={editor} onRecordingChange={setIsRecording} />}
        {!isAudio && type !== 'note' && (
          <PhotoInput editor={editor} onOpenCamera={() => setStep('camera')} />
        )}
        {editor.errors.media && (
          <AppText variant="caption" color="redText" role="alert">
            {editor.errors.media.message}
          </AppText>
        )}
        <FormInput
          control={editor.control}
          name="text"
          label={type === 'note' ? 'Note' : 'Note (optional)'}
          placeholder={NOTE_PLACEHOLDERS[type]}
          hint={hasSpeciesTitle ? undefined : 'The first line becomes the title.'}
          autoFocus={type === 'note' && editor.draft.text === ''}
          multiline
        />
        {/* Opening the map would unmount the recorder. */}
        {!isRecording && (
          <Card padding="rows">
            <FieldRow editor={editor} />
            <Divider />
            <LocationRow
              editor={editor}
              deviceStatus={locationStatus}
              onOpenMap={() => setStep('map')}
            />
            <Divider />
            <TimeRow editor={editor} />
          </Card>
        )}
      </ScreenScroll>
    </ScreenLayout>
  );
}
