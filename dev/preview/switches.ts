const DEFAULT_SWITCHES = {
  online: true,
  gps: true,
  recorder: true,
  camera: true,
  microphone: true,
  location: true,
};
const STORAGE_KEY = 'previewSwitches';

/** The simulated signals, hardware and permissions. They survive a reload, as a phone's do. */
export type Switches = typeof DEFAULT_SWITCHES;

const listeners = new Set<() => void>();
let switches: Switches = {
  ...DEFAULT_SWITCHES,
  ...(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<Switches>),
};

export function getSwitches(): Switches {
  return switches;
}

export function setSwitches(changes: Partial<Switches>): void {
  switches = { ...switches, ...changes };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(switches));
  listeners.forEach(listener => listener());
}

export function subscribeToSwitches(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
