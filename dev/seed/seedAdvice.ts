export function seedAdvice(): Promise<void> {
  return Promise.resolve();
}
