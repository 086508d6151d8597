import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../../domain/permission';

/**
 * Android 13 and later report the notification `status` as `denied` before the first prompt, and
 * `granted: true` with that same status while the app's notifications are disabled.
 */
export function toPermissionStatus({
    granted,
    status,
    canAskAgain,
}: PermissionResponse): PermissionStatus {
    if (granted) {
        return status === 'granted' ? 'granted' : 'denied';
    }
    return canAskAgain ? 'requestable' : 'denied';
}
