import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';
import { Deferred } from './Deferred';

function Content({ name, onMount }: { name: string; onMount(name: string): void }) {
    useLayoutEffect(() => onMount(name), [name, onMount]);
    return null;
}

test('replaces the fallback with the children', () => {
    render(
        <Deferred fallback={<Text>fallback</Text>}>
            <Text>children</Text>
        </Deferred>,
    );

    expect(screen.root).toHaveTextContent('children');
});

test('mounts nested children after the children that contain them', () => {
    const onMount = jest.fn();

    render(
        <Deferred fallback={<Content name="fallback" onMount={onMount} />}>
            <Deferred>
                <Content name="inner" onMount={onMount} />
            </Deferred>
            <Content name="outer" onMount={onMount} />
        </Deferred>,
    );

    expect(onMount.mock.calls.flat()).toEqual(['fallback', 'outer', 'inner']);
});
