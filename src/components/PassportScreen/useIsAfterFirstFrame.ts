import { useEffect, useState } from 'react';

/**
 * Unlike `useDeferredValue`, becomes `true` in a render that React cannot discard. FlashList stores
 * `data` while it renders, and throws when it then has to render the previous, shorter `data`.
 */
export function useIsAfterFirstFrame(): boolean {
    const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);

    useEffect(() => {
        const requestId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
        return () => cancelAnimationFrame(requestId);
    }, []);

    return isAfterFirstFrame;
}
