import { createElement, type FunctionComponent } from 'react';

/** Renders a host element with the component's props. Tests find it by `testID`. */
export function createFakeView<Props extends object>(testID: string): FunctionComponent<Props> {
    return function FakeView(props) {
        return createElement('View', { ...props, testID });
    };
}
