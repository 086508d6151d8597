import {
    startTransition,
    useEffect,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';

/**
 * Commits `fallback` first and mounts `children` in a later, interruptible render. Unlike with
 * `useDeferredValue`, each level of nesting gets its own commit.
 */
export function Deferred({
    fallback,
    children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
    const [isMounted, setIsMounted] = useState(false);
    useEffect(() => startTransition(() => setIsMounted(true)), []);
    return isMounted ? children : fallback;
}
