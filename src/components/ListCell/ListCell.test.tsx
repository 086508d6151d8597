import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

function createList(data: string[]) {
    return (
        <FlashList
            data={data}
            keyExtractor={(item) => item}
            renderItem={({ item }) => <Text>{item}</Text>}
            CellRendererComponent={ListCell}
        />
    );
}

test('positions the cell from the start edge', () => {
    render(<ListCell style={{ left: 120 }} />);

    expect(screen.root).toHaveStyle({ start: 120, left: undefined });
});

test.each([
    ['removed', ['Acadia']],
    ['moved', ['Zion']],
])('accepts a late layout event of a cell that was %s', (_description, remainingData) => {
    render(createList(['Acadia', 'Denali', 'Zion']));
    const lastCell = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === 2)!;
    const { onLayout } = lastCell.findByType(View).props;

    screen.rerender(createList(remainingData));

    expect(() => act(() => onLayout(LAYOUT_EVENT))).not.toThrow();
});
