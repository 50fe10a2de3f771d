export type PermissionName = 'location' | 'camera' | 'microphone';

export interface Permissions {
  /** Shows no prompt. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows a prompt, and returns whether the permission is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
