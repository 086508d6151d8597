import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Drive, Park } from '../../domain/park';
import { EmptySection } from '../EmptySection/EmptySection';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { DriveCard } from './DriveCard';
import { DriveFacts } from './DriveFacts';
import { OutingSheet } from './OutingSheet';
import { useStyles } from './style';

export function ParkDrives({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const [selectedDrive, setSelectedDrive] = useState<Drive | null>(null);
    const explanation = park.emptySections.drives;
    return (
        <>
            <SectionHeader title={t('parkOutings.drivesTitle')} />
            {explanation ? (
                <EmptySection
                    icon="sign-direction"
                    title={t('parkOutings.noDrives')}
                    explanation={explanation}
                />
            ) : (
                <View style={styles.driveList}>
                    {park.drives.map((drive, index) => (
                        <DriveCard
                            key={drive.id}
                            parkId={park.id}
                            drive={drive}
                            index={index}
                            onSelect={setSelectedDrive}
                        />
                    ))}
                </View>
            )}
            {selectedDrive && (
                <OutingSheet
                    parkId={park.id}
                    kind="drive"
                    outing={selectedDrive}
                    onClose={() => setSelectedDrive(null)}
                >
                    <DriveFacts drive={selectedDrive} />
                </OutingSheet>
            )}
        </>
    );
}
