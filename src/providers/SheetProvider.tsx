import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
    createContext,
    use,
    useEffect,
    useState,
    type Dispatch,
    type PropsWithChildren,
    type ReactNode,
    type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
    const [openSheetCount, setOpenSheetCount] = useState(0);
    return (
        <SheetCountContext value={setOpenSheetCount}>
            <BottomSheetModalProvider>
                <View
                    style={StyleSheet.absoluteFill}
                    aria-hidden={openSheetCount > 0}
                    collapsable={false}
                >
                    {children}
                </View>
            </BottomSheetModalProvider>
        </SheetCountContext>
    );
}

/** Counts the calling sheet as open for as long as it is mounted. */
export function useSheetRegistration(): void {
    const setOpenSheetCount = use(SheetCountContext);
    useEffect(() => {
        setOpenSheetCount?.((count) => count + 1);
        return () => setOpenSheetCount?.((count) => count - 1);
    }, [setOpenSheetCount]);
}
