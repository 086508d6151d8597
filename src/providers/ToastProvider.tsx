import {
    createContext,
    use,
    useCallback,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { Toast, type ToastMessage } from '../components/Toast/Toast';

/** `null` dismisses the current toast. */
type ShowToast = (message: ToastMessage | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
    const [message, setMessage] = useState<ToastMessage | null>(null);
    const dismissToast = useCallback(() => setMessage(null), []);
    return (
        <ToastContext value={setMessage}>
            {children}
            {message && <Toast message={message} onDismiss={dismissToast} />}
        </ToastContext>
    );
}

export function useShowToast(): ShowToast {
    const showToast = use(ToastContext);
    if (!showToast) {
        throw new Error('useShowToast was called outside ToastProvider');
    }
    return showToast;
}
