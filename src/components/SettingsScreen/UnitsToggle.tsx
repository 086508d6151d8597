import type { ReactNode } from 'react';
import type { Settings } from '../../domain/settings';
import { useSetting } from '../../providers/useSetting';
import { useFormatter } from '../../store/hooks';
import { OptionToggle } from '../OptionToggle/OptionToggle';

export function UnitsToggle(): ReactNode {
    const { t, joinFacts } = useFormatter();
    const [units, saveUnits] = useSetting('units');
    return (
        <OptionToggle<Settings['units']>
            isMuted
            label={t('settings.units')}
            options={[
                { value: 'system', label: t('settings.systemUnits') },
                {
                    value: 'imperial',
                    label: joinFacts(t('units.symbols.miles'), t('units.symbols.fahrenheit')),
                },
                {
                    value: 'metric',
                    label: joinFacts(t('units.symbols.kilometers'), t('units.symbols.celsius')),
                },
            ]}
            value={units}
            onChange={saveUnits}
        />
    );
}
