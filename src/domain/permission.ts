/** `requestable`: the system prompt can still be shown. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';
