export function seedJournal(): Promise<void> {
  return Promise.resolve();
}
