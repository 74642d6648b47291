import type { AppDriver } from './fixtures';

export async function openEditor(app: AppDriver, typeLabel: string): Promise<void> {
  await app.pressButton('Add entry');
  await app.page.getByRole('dialog').getByText(typeLabel, { exact: true }).click();
}
