import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import {
    createContext,
    use,
    useCallback,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { NeedsConnectionSheet } from '../components/NeedsConnection/NeedsConnectionSheet';
import { isHttpsUrl } from '../domain/links';
import type { BrowserPage } from '../navigation/parkRoutes';
import { useAppNavigation } from '../navigation/routes';
import { useAppSelector } from '../store/hooks';
import { useBlockedLinkToast } from './useBlockedLinkToast';

type OpenBrowser = (page: BrowserPage) => void;

const BrowserContext = createContext<OpenBrowser | null>(null);

export function BrowserProvider({ children }: PropsWithChildren): ReactNode {
    const { dismissAll: dismissAllSheets } = useBottomSheetModal();
    const navigation = useAppNavigation();
    const showBlockedLinkToast = useBlockedLinkToast();
    const isOnline = useAppSelector((state) => state.environment.isOnline);
    const [offlinePage, setOfflinePage] = useState<BrowserPage | null>(null);

    const navigateToPage = useCallback<OpenBrowser>(
        (page) => {
            setOfflinePage(null);
            // Sheets are above the navigator, so they would cover the browser.
            dismissAllSheets();
            navigation.navigate('Browser', page);
        },
        [dismissAllSheets, navigation],
    );

    const openBrowser = useCallback<OpenBrowser>(
        (page) => {
            if (!isHttpsUrl(page.url)) {
                showBlockedLinkToast();
            } else if (isOnline) {
                navigateToPage(page);
            } else {
                setOfflinePage(page);
            }
        },
        [isOnline, navigateToPage, showBlockedLinkToast],
    );

    return (
        <BrowserContext value={openBrowser}>
            {children}
            {offlinePage && (
                <NeedsConnectionSheet
                    page={offlinePage}
                    onConnect={() => navigateToPage(offlinePage)}
                    onClose={() => setOfflinePage(null)}
                />
            )}
        </BrowserContext>
    );
}

/** Returns a function that opens the in-app browser or, offline, a sheet with the link. */
export function useOpenBrowser(): OpenBrowser {
    const openBrowser = use(BrowserContext);
    if (!openBrowser) {
        throw new Error('useOpenBrowser was called outside BrowserProvider or inside a Sheet');
    }
    return openBrowser;
}
