import { act, renderHook } from '@testing-library/react-native';
import { GUIDE_SECTIONS } from './guideSections';
import { useSectionTabs } from './useSectionTabs';

const SECTION_HEIGHT = 500;

function renderSectionTabs() {
    const screenHandle = { scrollToContent: jest.fn(), resetContentOffset: jest.fn() };
    const { result } = renderHook(() => useSectionTabs({ current: screenHandle }));
    GUIDE_SECTIONS.forEach((section) => result.current.setSectionHeight(section, SECTION_HEIGHT));
    return { result, screenHandle };
}

test('the current section follows the scroll offset', () => {
    const { result } = renderSectionTabs();

    act(() => result.current.trackScroll(2 * SECTION_HEIGHT));

    expect(result.current.currentSection).toBe('drives');
});

test('scrolls to the top of a section', () => {
    const { result, screenHandle } = renderSectionTabs();

    act(() => result.current.scrollToSection('fees'));

    expect(screenHandle.scrollToContent).toHaveBeenCalledWith(3 * SECTION_HEIGHT);
});

test('the target stays current while other sections scroll past', () => {
    const { result } = renderSectionTabs();
    act(() => result.current.scrollToSection('fees'));

    act(() => result.current.trackScroll(SECTION_HEIGHT));

    expect(result.current.currentSection).toBe('fees');
});

test('follows the scroll offset again after the animation', () => {
    const { result } = renderSectionTabs();
    act(() => result.current.scrollToSection('fees'));
    act(() => jest.advanceTimersByTime(1000));

    act(() => result.current.trackScroll(SECTION_HEIGHT));

    expect(result.current.currentSection).toBe('hikes');
});
