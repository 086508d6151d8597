import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPark } from '../../catalog/parks';
import { MAX_NAME_LENGTH, type TripForm } from '../../domain/trip';
import { ControlledTextField } from '../Form/ControlledTextField';

export function TitleField(): ReactNode {
    const { t } = useTranslation();
    const parkId = useWatch<TripForm, 'parkId'>({ name: 'parkId' });
    return (
        <ControlledTextField
            name="title"
            label={t('tripEditor.title')}
            hint={t('common.optional')}
            placeholder={parkId === '' ? undefined : getPark(parkId).name}
            characterLimit={MAX_NAME_LENGTH}
            enterKeyHint="done"
        />
    );
}
