import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { Language } from '../domain/language';
import { useAppSelector } from '../store/hooks';
import { selectLanguage } from '../store/locale.selectors';

interface TextEnvironment {
    fontScale: number;
    language: Language;
}

interface TextEnvironmentProviderProps {
    /** Replaces the device's font scale, for content of a fixed size. */
    fixedFontScale?: number;
}

const TextEnvironmentContext = createContext<TextEnvironment>({ fontScale: 1, language: 'en' });

/** Holds one store subscription for all text elements instead of one for each. */
export function TextEnvironmentProvider({
    fixedFontScale,
    children,
}: PropsWithChildren<TextEnvironmentProviderProps>): ReactNode {
    const fontScale = useAppSelector((state) => fixedFontScale ?? state.environment.fontScale);
    const language = useAppSelector(selectLanguage);
    const environment = useMemo(() => ({ fontScale, language }), [fontScale, language]);
    return <TextEnvironmentContext value={environment}>{children}</TextEnvironmentContext>;
}

export function useTextEnvironment(): TextEnvironment {
    return use(TextEnvironmentContext);
}
