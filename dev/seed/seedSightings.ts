export function seedSightings(): Promise<void> {
  return Promise.resolve();
}
