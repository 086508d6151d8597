import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createFakeView } from '../fakes/views.fake';
import { createPhone, type Phone, type PhoneOptions } from './phone';
import { flushPromises } from './startStore';

type Name = string | RegExp;

const INLINE_PICKER = { kind: 'inline', InlinePicker: createFakeView('inlinePicker') } as const;

/** Renders the whole app, with real navigation, store and SQLite, on a new simulated phone. */
export async function renderApp(options: PhoneOptions = {}): Promise<Phone> {
    const phone = await createPhone({
        ...options,
        services: {
            ...(Platform.OS === 'ios' && { dateTimePicker: INLINE_PICKER }),
            ...options.services,
        },
    });
    await launchApp(phone);
    return phone;
}

export async function launchApp(phone: Phone) {
    render(<App services={phone.services} />);
    await flushUpdates();
}

export async function restartApp(phone: Phone) {
    screen.unmount();
    await launchApp(phone);
}

/** Runs `action`, then the promises, effects and short timers that follow from it. */
export async function flushUpdates(action: () => void = () => {}) {
    await act(async () => {
        action();
        await flushPromises();
    });
    await act(async () => {
        jest.advanceTimersByTime(50);
        await flushPromises();
    });
}

export async function pressControl(role: string, name: Name) {
    const control = screen.getByRole(role, { name });
    await flushUpdates(() => fireEvent.press(control));
}

export const pressButton = (name: Name) => pressControl('button', name);

export const openTab = (name: Name) => pressControl('tab', name);

export async function enterText(label: Name, text: string) {
    const input = screen.getByLabelText(label);
    await flushUpdates(() => fireEvent.changeText(input, text));
}

/** Presses the button `name` and selects `value` in the platform's date or time picker. */
export async function pickValue(phone: Phone, name: Name, value: string) {
    phone.pickerDialog.nextValue = value;
    await pressButton(name);
    if (Platform.OS === 'ios') {
        fireEvent(screen.getByTestId('inlinePicker'), 'change', value);
        await pressButton('Done');
    }
}
