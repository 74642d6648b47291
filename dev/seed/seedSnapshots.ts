export function seedSnapshots(): Promise<void> {
  return Promise.resolve();
}
