import { useEffect, useRef, useState } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { useSave } from '../../providers/useSave';
import type { AppThunk } from '../../store/store';

export interface Editor {
    /**
     * Dispatches `write` and, when it succeeds, calls `navigateAway`, which defaults to going back.
     * A call during or after a successful write does nothing, so a double tap writes once.
     */
    saveAndExit(write: AppThunk<Promise<unknown>>, navigateAway?: () => void): Promise<void>;
    hasWriteFailed: boolean;
    /** Calls `navigateAway` once `isExiting` has rendered as `true`. */
    exitScreen(navigateAway: () => void): void;
    isExiting: boolean;
}

/** Runs the final write of a screen, and disables its `DiscardGuard` for the exit. */
export function useEditor(): Editor {
    const { system } = useServices();
    const navigation = useAppNavigation();
    const save = useSave();
    const isWriteLocked = useRef(false);
    const [hasWriteFailed, setHasWriteFailed] = useState(false);
    const [exit, setExit] = useState<{ navigateAway(): void } | null>(null);

    // The guard also blocks the app's own navigation until it has rendered as disabled.
    useEffect(() => {
        exit?.navigateAway();
    }, [exit]);

    return {
        hasWriteFailed,
        isExiting: exit !== null,
        exitScreen: (navigateAway) => setExit({ navigateAway }),
        async saveAndExit(write, navigateAway = navigation.goBack) {
            if (isWriteLocked.current) {
                return;
            }
            isWriteLocked.current = true;
            const isSaved = await save(write);
            isWriteLocked.current = isSaved;
            setHasWriteFailed(!isSaved);
            if (isSaved) {
                system.playHaptic('success');
                setExit({ navigateAway });
            }
        },
    };
}
