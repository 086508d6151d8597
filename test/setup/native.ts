import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
    jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// `useScrollOffset` subscribes to a native view, and Jest has none.
jest.mock('react-native-reanimated', () => {
    const reanimated = jest.requireActual('react-native-reanimated');
    return { __esModule: true, ...reanimated, useScrollOffset: () => reanimated.useSharedValue(0) };
});

// The library's own mock renders a sheet in place. This one keeps the portal, so that a test
// fails when a sheet reads its screen's context or presses a control behind an open sheet.
jest.mock('@gorhom/bottom-sheet', () => {
    const { createElement } = jest.requireActual('react');
    const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
    return {
        __esModule: true,
        ...jest.requireActual('@gorhom/bottom-sheet/mock'),
        BottomSheetModalProvider: PortalProvider,
        BottomSheetModal: ({ children }: { children: unknown }) =>
            createElement(Portal, null, children),
    };
});

// There is no layout engine, so give each list a viewport that is tall enough for 63 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 20_000 });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: measureViewport,
        measureFirstChildLayout: measureViewport,
        measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
    };
});

jest.useFakeTimers();
