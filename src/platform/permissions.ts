export type PermissionKind = 'camera' | 'microphone' | 'location';

/** `requestable`: the system will still show its prompt. `blocked`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check: (kind: PermissionKind) => Promise<PermissionStatus>;
  request: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
