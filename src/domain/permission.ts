/** `requestable`: the system prompt can still be shown. `denied`: only system settings help. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';
