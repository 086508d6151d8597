import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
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
    /** Set while the user is asked whether to discard the edits. */
    discardPrompt: { onConfirm(): void; onCancel(): void } | null;
}

/** Guards the screen against removal while `isDirty`, and runs its final write. */
export function useEditor(isDirty: boolean): Editor {
    const { system } = useServices();
    const navigation = useAppNavigation();
    const save = useSave();
    const isWriteLocked = useRef(false);
    const [hasWriteFailed, setHasWriteFailed] = useState(false);
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    const [exit, setExit] = useState<{ navigateAway(): void } | null>(null);

    usePreventRemove(isDirty && !exit, ({ data }) => setBlockedAction(data.action));

    // The guard also blocks the app's own navigation until it has rendered as disabled.
    useEffect(() => {
        exit?.navigateAway();
    }, [exit]);

    return {
        hasWriteFailed,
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
        discardPrompt: blockedAction && {
            onCancel: () => setBlockedAction(null),
            onConfirm() {
                setBlockedAction(null);
                setExit({ navigateAway: () => navigation.dispatch(blockedAction) });
            },
        },
    };
}
