import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { RowMove } from './dragGeometry';
import { SortableRow } from './SortableRow';

interface SortableListProps<Item> {
    items: Item[];
    /** A row that contains a `DragHandle` can be moved. */
    renderItem(item: Item): ReactNode;
    /** Resolves once `items` has the new order, or the move has failed. */
    onMove(item: Item, toIndex: number): Promise<unknown>;
}

/** A short list of rows of any height that are reordered by dragging. */
export function SortableList<Item extends { id: string }>({
    items,
    renderItem,
    onMove,
}: SortableListProps<Item>): ReactNode {
    const [pendingItems, setPendingItems] = useState<Item[] | null>(null);
    const [dropCount, setDropCount] = useState(0);

    async function dropItem(item: Item, toIndex: number): Promise<void> {
        setPendingItems(items.filter(({ id }) => id !== item.id).toSpliced(toIndex, 0, item));
        setDropCount((count) => count + 1);
        await onMove(item, toIndex);
        setPendingItems(null);
    }

    // A new key clears the drag offsets in the same native commit that applies the new order.
    return (
        <SortableRows
            key={dropCount}
            items={pendingItems ?? items}
            renderItem={renderItem}
            onMove={onMove}
            onDrop={dropItem}
        />
    );
}

interface SortableRowsProps<Item> extends SortableListProps<Item> {
    onDrop(item: Item, toIndex: number): Promise<void>;
}

function SortableRows<Item extends { id: string }>({
    items,
    renderItem,
    onMove,
    onDrop,
}: SortableRowsProps<Item>): ReactNode {
    const activeMove = useSharedValue<RowMove | null>(null);
    const [heightsById, setHeightsById] = useState<Record<string, number>>({});
    const rowHeights = items.map(({ id }) => heightsById[id] ?? 0);

    return (
        <View>
            {items.map((item, index) => (
                <SortableRow
                    key={item.id}
                    index={index}
                    rowHeights={rowHeights}
                    activeMove={activeMove}
                    onHeightChange={(height) =>
                        setHeightsById((heights) => ({ ...heights, [item.id]: height }))
                    }
                    onMove={(toIndex) => void onMove(item, toIndex)}
                    onDrop={(toIndex) => void onDrop(item, toIndex)}
                >
                    {renderItem(item)}
                </SortableRow>
            ))}
        </View>
    );
}
