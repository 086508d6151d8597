import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BadgeSheet } from '../BadgeSheet/BadgeSheet';
import { Deferred } from '../Deferred/Deferred';
import { ProgressCard } from '../ProgressCard/ProgressCard';
import { useHeaderCollapse } from '../Screen/useHeaderCollapse';
import { PassportHeader } from './PassportHeader';
import { PassportList } from './PassportList';
import { useStyles } from './style';

export function PassportScreen(): ReactNode {
    const styles = useStyles();
    const { isCollapsed, scrollProps } = useHeaderCollapse();
    const [selectedParkId, setSelectedParkId] = useState<string | null>(null);

    const firstSection = (
        <View style={[styles.content, styles.column]}>
            <ProgressCard />
        </View>
    );

    return (
        <View style={styles.screen}>
            <PassportHeader isCollapsed={isCollapsed} />
            <Deferred fallback={firstSection}>
                <PassportList scrollProps={scrollProps} onSelectPark={setSelectedParkId} />
            </Deferred>
            {selectedParkId !== null && (
                <BadgeSheet parkId={selectedParkId} onClose={() => setSelectedParkId(null)} />
            )}
        </View>
    );
}
