import { screen } from '@testing-library/react-native';
import { renderParkGuide } from '../../../test/support/parkGuide';
import { getPark } from '../../catalog/parks';

const { summary } = getPark('jeff').hikes[0]!;

test('limits the summary to two lines', async () => {
    await renderParkGuide('Gateway Arch');

    expect(screen.getByText(summary)).toHaveProp('numberOfLines', 2);
});

test('shows the whole summary with large text', async () => {
    await renderParkGuide('Gateway Arch', { device: { fontScale: 2 } });

    expect(screen.getByText(summary).props.numberOfLines).toBeUndefined();
});
