import { NationalPark_800ExtraBold } from '@expo-google-fonts/national-park/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startApp } from '../../store/lifecycle.thunks';
import { DISPLAY_FONT } from '../../theme/typography';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';

/** Keeps the splash screen until the fonts and the stored records have loaded. */
export function Startup({ children }: PropsWithChildren): ReactNode {
    const { system } = useServices();
    const dispatch = useAppDispatch();
    const databaseStatus = useAppSelector((state) => state.environment.databaseStatus);
    const [areFontsLoaded, fontError] = useFonts({
        ...MaterialCommunityIcons.font,
        [DISPLAY_FONT]: NationalPark_800ExtraBold,
    });
    const isLoadComplete = databaseStatus !== 'opening' && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        void dispatch(startApp());
    }, [dispatch]);

    useEffect(() => {
        if (isLoadComplete) {
            system.hideSplashScreen();
        }
    }, [isLoadComplete, system]);

    if (!isLoadComplete) {
        return null;
    }
    if (databaseStatus !== 'ready') {
        return <DatabaseErrorScreen status={databaseStatus} />;
    }
    return children;
}
