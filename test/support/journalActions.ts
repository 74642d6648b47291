import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, typeText } from './renderApp';

/** Opens the editor of a new entry from the Journal tab. */
export async function openEditor(typeLabel: string): Promise<void> {
  await pressTab('Journal');
  await pressButton('Add entry');
  await pressButton(typeLabel);
}

/** Presses Save, and waits until the editor has closed. */
export async function saveEntry(): Promise<void> {
  await pressButton('Save');
  await screen.findByRole('button', { name: /^(Add|Edit) entry$/ });
}

export async function addNote(text: string): Promise<void> {
  await openEditor('Note');
  await typeText('Note', text);
  await saveEntry();
}
