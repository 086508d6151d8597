import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { updateEnvironment } from '../../reducer/environment.reducer';
import { useAppDispatch } from '../../store/hooks';

export const TILE_TIMEOUT_MS = 20_000;

type TileStatus = 'loading' | 'loaded' | 'failed';

interface TileLoad {
    status: TileStatus;
    markLoaded(): void;
    retryLoad(): void;
}

/** The map reports no tile errors, so a timeout counts as the failure. */
export function useTileLoad(): TileLoad {
    const { clock } = useServices();
    const dispatch = useAppDispatch();
    const [status, setStatus] = useState<TileStatus>('loading');

    useEffect(() => {
        if (status === 'loading') {
            const timer = setTimeout(() => {
                setStatus('failed');
                dispatch(updateEnvironment({ mapFailureTimeMs: clock.getNowMs() }));
            }, TILE_TIMEOUT_MS);
            return () => clearTimeout(timer);
        }
    }, [clock, dispatch, status]);

    return {
        status,
        markLoaded() {
            setStatus('loaded');
            dispatch(updateEnvironment({ mapFailureTimeMs: null }));
        },
        retryLoad: () => setStatus('loading'),
    };
}
