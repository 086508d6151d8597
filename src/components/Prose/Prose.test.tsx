import { render, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { createPhone } from '../../../test/support/phone';
import { AppearanceProvider } from '../../providers/AppearanceProvider';
import { ServicesProvider } from '../../providers/ServicesProvider';
import { createAppStore } from '../../store/store';
import { Prose } from './Prose';

/** Resolves to the direction of the innermost `DirectionView` around `text`. */
async function getRenderedDirection(languageTag: string, text: string) {
    const { services } = await createPhone({ device: { languageTags: [languageTag] } });
    render(
        <ServicesProvider value={services}>
            <StoreProvider store={createAppStore(services)}>
                <AppearanceProvider>
                    <Prose>{text}</Prose>
                </AppearanceProvider>
            </StoreProvider>
        </ServicesProvider>,
    );
    return screen.getAllByTestId('directionView').at(-1)?.props.direction;
}

test.each(['ar', 'he'])('English inside %s is left-to-right', async (languageTag) => {
    expect(await getRenderedDirection(languageTag, 'Granite walls.')).toBe('ltr');
});

test.each([
    ['ar', 'Half Dome يحتاج إلى تصريح.'],
    ['he', 'Half Dome דורש היתר.'],
])(
    'a translation into %s that starts with a Latin name is right-to-left',
    async (languageTag, text) => {
        expect(await getRenderedDirection(languageTag, text)).toBe('rtl');
    },
);
