import { useDispatch, useSelector } from 'react-redux';
import type { Formatter } from '../i18n/formatter';
import { selectFormatter } from './locale.selectors';
import type { AppDispatch, RootState } from './store';

/** From this font scale, side-by-side layouts stack. */
const LARGE_TEXT_SCALE = 1.3;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useFormatter(): Formatter {
    return useAppSelector(selectFormatter);
}

export function useIsLargeText(): boolean {
    return useAppSelector((state) => state.environment.fontScale >= LARGE_TEXT_SCALE);
}
