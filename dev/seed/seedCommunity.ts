export function seedCommunity(): Promise<void> {
  return Promise.resolve();
}
