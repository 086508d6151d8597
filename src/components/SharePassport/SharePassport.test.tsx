import { screen } from '@testing-library/react-native';
import { buildVisit } from '../../../test/support/builders';
import type { PhoneOptions } from '../../../test/support/phone';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTextStyle } from '../../theme/typography';

async function openPreview(options?: PhoneOptions) {
    const phone = await renderApp({ records: { visits: [buildVisit()] }, ...options });
    await openTab('Passport');
    await pressButton('Share your passport');
    return phone;
}

test('shares one picture', async () => {
    const phone = await openPreview();

    await pressButton('Share picture');

    expect(phone.files.sharedImageCount).toBe(1);
});

test('reports a failed share and allows a retry', async () => {
    const phone = await openPreview();
    jest.spyOn(phone.files, 'shareViewAsImage').mockRejectedValue(new Error('Capture failed'));

    await pressButton('Share picture');

    expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share picture' })).toBeEnabled();
});

test('ignores the font scale inside the picture', async () => {
    await openPreview({ device: { fontScale: 2 } });

    const caption = screen.getByText('US national parks', { includeHiddenElements: true });

    expect(caption).toHaveStyle({ fontSize: createTextStyle('body', 1, 'en').fontSize });
});
