import { z } from 'zod';

const editorModeSchema = z.enum(['draw', 'pin', 'upload', 'walk']);
export type EditorMode = z.infer<typeof editorModeSchema>;
