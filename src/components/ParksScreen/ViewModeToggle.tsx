import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../store/hooks';
import { IconButton } from '../Button/IconButton';
import { OptionToggle } from '../OptionToggle/OptionToggle';

const VIEW_MODES = ['list', 'map'] as const;
export type ViewMode = (typeof VIEW_MODES)[number];

const ICONS = { list: 'view-grid-outline', map: 'map-outline' } as const;

interface ViewModeToggleProps {
    value: ViewMode;
    onChange(viewMode: ViewMode): void;
}

/** With large text, the toggle becomes one button that switches to the other mode. */
export const ViewModeToggle = memo(function ViewModeToggle({
    value,
    onChange,
}: ViewModeToggleProps): ReactNode {
    const { t } = useTranslation();
    const isLargeText = useIsLargeText();

    if (isLargeText) {
        const otherMode = value === 'list' ? 'map' : 'list';
        return (
            <IconButton
                icon={ICONS[otherMode]}
                label={t(`parks.viewModes.${otherMode}`)}
                haptic="selection"
                onPress={() => onChange(otherMode)}
            />
        );
    }
    return (
        <OptionToggle
            isContentSized
            label={t('parks.viewMode')}
            options={VIEW_MODES.map((mode) => ({
                value: mode,
                label: t(`parks.viewModes.${mode}`),
                icon: ICONS[mode],
            }))}
            value={value}
            onChange={onChange}
        />
    );
});
