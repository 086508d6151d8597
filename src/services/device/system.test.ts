import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';
import { Appearance, Linking, Share } from 'react-native';
import { flushPromises } from '../../../test/support/startStore';
import { createDeviceSystem } from './system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => {}),
    notificationAsync: jest.fn(async () => {}),
    selectionAsync: jest.fn(async () => {}),
}));

const logError = jest.fn();
const system = createDeviceSystem(logError);

test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
] as const)('sets the native color scheme of theme %s to %s', (theme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

    system.setColorScheme(theme);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test.each([
    ['selection', selectionAsync, []],
    ['impact', impactAsync, ['light']],
    ['success', notificationAsync, ['success']],
    ['error', notificationAsync, ['error']],
] as const)('plays the %s haptic', (kind, expectedFunction, expectedArguments) => {
    system.playHaptic(kind);

    expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

test('logs a failed haptic', async () => {
    const error = new Error('The device has no vibrator');
    jest.mocked(selectionAsync).mockRejectedValueOnce(error);

    system.playHaptic('selection');
    await flushPromises();

    expect(logError).toHaveBeenCalledWith(error);
});

test('copies text to the clipboard', async () => {
    await system.copyText('CV-7K42');

    expect(setStringAsync).toHaveBeenCalledWith('CV-7K42');
});

test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await system.shareText('Summer in Yosemite');

    expect(share).toHaveBeenCalledWith({ message: 'Summer in Yosemite' });
});

test('rejects when no app opens a URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

    await expect(system.openUrl('https://example.com')).rejects.toThrow('No Activity found');
});
