import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { ToastMessage } from './Toast';

const TOAST_TIMEOUT_MS = 5000;

/** Calls `onDismiss` when the focused route changes or, without an action, after a timeout. */
export function useToastDismissal(message: ToastMessage, onDismiss: () => void): void {
    const navigation = use(NavigationContainerRefContext);

    useEffect(() => {
        const routeKey = navigation?.getCurrentRoute()?.key;
        return navigation?.addListener('state', () => {
            if (navigation.getCurrentRoute()?.key !== routeKey) {
                onDismiss();
            }
        });
    }, [message, navigation, onDismiss]);

    useEffect(() => {
        if (!message.action) {
            const timer = setTimeout(onDismiss, TOAST_TIMEOUT_MS);
            return () => clearTimeout(timer);
        }
    }, [message, onDismiss]);
}
