import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '../Card/Card';
import { ParkCarousel } from '../ParkCarousel/ParkCarousel';
import { ParkMap } from '../ParkMap/ParkMap';
import { TabHeader } from '../Screen/TabHeader';
import { useHeaderCollapse } from '../Screen/useHeaderCollapse';
import { MapLegend } from './MapLegend';
import { ResultRow } from './ResultRow';
import type { ResultViewProps } from './resultViewProps';
import { useStyles } from './style';

export function ResultMap({
    results,
    headerAction,
    controls,
    emptyState,
}: ResultViewProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { isCollapsed, scrollProps } = useHeaderCollapse();
    const scrollRef = useRef<ScrollView>(null);
    useScrollToTop(scrollRef);

    const [chosenParkId, setChosenParkId] = useState<string>();
    const hasResults = results.length > 0;
    const parkIds = results.map(({ park }) => park.id);
    // The first result is selected while the chosen park is not among the results.
    const selectedIndex = Math.max(
        0,
        parkIds.findIndex((parkId) => parkId === chosenParkId),
    );

    return (
        <>
            <TabHeader title={t('tabs.parks')} action={headerAction} isCollapsed={isCollapsed} />
            <ScrollView ref={scrollRef} {...scrollProps}>
                <View style={styles.mapColumn}>
                    {controls}
                    {hasResults ? (
                        <Card style={styles.mapCard}>
                            <ResultRow count={results.length}>
                                <MapLegend />
                            </ResultRow>
                            <View style={styles.map}>
                                <ParkMap
                                    parkIds={parkIds}
                                    selectedParkId={parkIds[selectedIndex]}
                                    onSelectPark={setChosenParkId}
                                />
                            </View>
                        </Card>
                    ) : (
                        emptyState
                    )}
                </View>
                {hasResults && (
                    <ParkCarousel
                        key={parkIds.join()}
                        results={results}
                        selectedIndex={selectedIndex}
                        onSelectPark={setChosenParkId}
                    />
                )}
            </ScrollView>
        </>
    );
}
