import { act, render, screen } from '@testing-library/react-native';
import * as reanimated from 'react-native-reanimated';
import { BadgeReveal } from './BadgeReveal';

function renderReveal({ isMotionReduced }: { isMotionReduced: boolean }) {
    jest.spyOn(reanimated, 'useReducedMotion').mockReturnValue(isMotionReduced);
    render(<BadgeReveal />);
}

function getTransform() {
    return reanimated.getAnimatedStyle(screen.root).transform;
}

test('scales the badge from 1.3 to 1', () => {
    renderReveal({ isMotionReduced: false });
    expect(getTransform()).toEqual([{ scale: 1.3 }]);

    act(() => jest.advanceTimersByTime(1000));

    expect(getTransform()).toEqual([{ scale: 1 }]);
});

test('does not scale the badge with Reduce Motion', () => {
    renderReveal({ isMotionReduced: true });

    expect(getTransform()).toEqual([{ scale: 1 }]);
});
