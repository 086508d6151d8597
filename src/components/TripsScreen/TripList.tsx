import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RouteSection } from '../../domain/tripRoute';
import { useAppNavigation } from '../../navigation/routes';
import { AdBanner } from '../AdBanner/AdBanner';
import { AddButton } from '../Button/AddButton';
import { ListCell } from '../ListCell/ListCell';
import { NextBookingCard } from '../NextBookingCard/NextBookingCard';
import { RouteCard } from '../RouteCard/RouteCard';
import { TabHeader } from '../Screen/TabHeader';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { useHeaderCollapse } from '../Screen/useHeaderCollapse';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { TripCard } from '../TripCard/TripCard';
import { TripRow } from '../TripCard/TripRow';
import { buildListItems, type ListItem } from './listItems';
import { useStyles } from './style';

export function TripList({ sections }: { sections: RouteSection[] }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isStacked = useIsStackedLayout();
    const { isCollapsed, scrollProps } = useHeaderCollapse();
    const items = useMemo(() => buildListItems(sections), [sections]);
    const listRef = useRef<FlashListRef<ListItem>>(null);
    useScrollToTop(listRef);

    return (
        <View style={styles.screen}>
            <TabHeader
                title={t('tabs.trips')}
                isCollapsed={isCollapsed}
                action={
                    <AddButton
                        label={t('trips.newTrip')}
                        isLabelHidden={isStacked}
                        onPress={() => navigation.navigate('NewTripParkPicker')}
                    />
                }
            />
            <FlashList
                ref={listRef}
                {...scrollProps}
                data={items}
                keyExtractor={(item) => item.key}
                getItemType={(item) => item.type}
                renderItem={renderItem}
                CellRendererComponent={ListCell}
                // By default, a trip inserted at the top would be scrolled out of view.
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={NextBookingCard}
                ListHeaderComponentStyle={[styles.column, styles.header]}
                ListFooterComponent={AdBanner}
                ListFooterComponentStyle={[styles.column, styles.footer]}
            />
        </View>
    );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
    return <TripListItem item={item} />;
}

function TripListItem({ item }: { item: ListItem }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={[styles.column, item.type !== 'header' && styles.item]}>
            {item.type === 'header' && (
                <SectionHeader
                    title={t(`trips.sections.${item.phase}`)}
                    caption={t('trips.tripCount', { count: item.tripCount })}
                />
            )}
            {item.type === 'card' && <TripCard trip={item.trip} />}
            {item.type === 'row' && <TripRow trip={item.trip} />}
            {item.type === 'route' && <RouteCard route={item.route} />}
        </View>
    );
}
