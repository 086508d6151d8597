import { useFocusEffect } from '@react-navigation/native';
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
const FooterHeightContext = createContext<((footerHeight: number) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
    const [message, setMessage] = useState<ToastMessage | null>(null);
    const [footerHeight, setFooterHeight] = useState(0);
    const dismissToast = useCallback(() => setMessage(null), []);
    return (
        <ToastContext value={setMessage}>
            <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
            {message && (
                <Toast message={message} footerHeight={footerHeight} onDismiss={dismissToast} />
            )}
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

/** Keeps toasts above the footer of the calling screen while that screen is focused. */
export function useFooterRegistration(footerHeight: number): void {
    const setFooterHeight = use(FooterHeightContext);
    useFocusEffect(
        useCallback(() => {
            setFooterHeight?.(footerHeight);
            return () => setFooterHeight?.(0);
        }, [footerHeight, setFooterHeight]),
    );
}
