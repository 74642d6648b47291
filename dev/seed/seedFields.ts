export function seedFields(): Promise<void> {
  return Promise.resolve();
}
