import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { Language } from '../domain/language';
import { useAppSelector } from '../store/hooks';
import { selectLanguage } from '../store/locale.selectors';

interface TextEnvironment {
    fontScale: number;
    language: Language;
}

const TextEnvironmentContext = createContext<TextEnvironment>({ fontScale: 1, language: 'en' });

/** Holds one store subscription for all text elements instead of one for each. */
export function TextEnvironmentProvider({ children }: PropsWithChildren): ReactNode {
    const fontScale = useAppSelector((state) => state.environment.fontScale);
    const language = useAppSelector(selectLanguage);
    const environment = useMemo(() => ({ fontScale, language }), [fontScale, language]);
    return <TextEnvironmentContext value={environment}>{children}</TextEnvironmentContext>;
}

export function useTextEnvironment(): TextEnvironment {
    return use(TextEnvironmentContext);
}
