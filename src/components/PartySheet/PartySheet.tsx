import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTRY_MODES } from '../../domain/fees';
import { partySchema, type Party, type Trip } from '../../domain/trip';
import { useServices } from '../../providers/ServicesProvider';
import { useSave } from '../../providers/useSave';
import { useAppSelector } from '../../store/hooks';
import { saveParty } from '../../store/party.thunks';
import { selectPlannedTrips } from '../../store/trips.selectors';
import { Button } from '../Button/Button';
import { CheckboxField } from '../Form/CheckboxField';
import { Sheet } from '../Sheet/Sheet';
import { ChoiceField } from './ChoiceField';
import { PersonCountField } from './PersonCountField';

/** Residency has no default: the user must state it. */
const DEFAULT_PARTY: Omit<Party, 'isUsResident'> = {
    adultCount: 2,
    childCount: 0,
    entryMode: 'vehicle',
    hasPass: false,
};

interface PartySheetProps {
    trip: Trip;
    onClose(): void;
}

export function PartySheet({ trip, onClose }: PartySheetProps): ReactNode {
    const { t } = useTranslation();
    const { system } = useServices();
    const save = useSave();
    const otherTrips = useAppSelector(selectPlannedTrips).filter(({ id }) => id !== trip.id);
    const [shouldApplyToAll, setShouldApplyToAll] = useState(
        otherTrips.every(({ party }) => party === null),
    );
    const { control, handleSubmit } = useForm<Party>({
        resolver: valibotResolver(partySchema),
        defaultValues: trip.party ?? DEFAULT_PARTY,
    });
    const answers = [
        { value: true, label: t('party.yes') },
        { value: false, label: t('party.no') },
    ];

    const submitParty = handleSubmit(async (party) => {
        const tripIds = [trip, ...(shouldApplyToAll ? otherTrips : [])].map(({ id }) => id);
        if (await save(saveParty(tripIds, party))) {
            system.playHaptic('success');
            onClose();
        }
    });

    return (
        <Sheet
            title={t('party.title')}
            onClose={onClose}
            footer={<Button label={t('party.save')} onPress={() => void submitParty()} />}
        >
            <ChoiceField
                control={control}
                name="isUsResident"
                label={t('party.residency')}
                options={answers}
                requiredMessage={t('party.residencyRequired')}
            />
            <View>
                <PersonCountField control={control} name="adultCount" minCount={1} />
                <PersonCountField control={control} name="childCount" minCount={0} />
            </View>
            <ChoiceField
                control={control}
                name="entryMode"
                label={t('party.entryMode')}
                options={ENTRY_MODES.map((value) => ({
                    value,
                    label: t(`party.entryModes.${value}`),
                }))}
            />
            <ChoiceField
                control={control}
                name="hasPass"
                label={t('party.hasPass')}
                options={answers}
            />
            {otherTrips.length > 0 && (
                <CheckboxField
                    label={t('party.applyToAll')}
                    isChecked={shouldApplyToAll}
                    onChange={setShouldApplyToAll}
                />
            )}
        </Sheet>
    );
}
