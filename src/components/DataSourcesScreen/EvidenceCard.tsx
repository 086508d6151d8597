import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATALOG_META } from '../../catalog/meta';
import type { Evidence } from '../../domain/park';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const SUBJECTS = ['hikeCounts', 'driveCounts', 'entryStatusCounts', 'bookingRuleCounts'] as const;
const EVIDENCE_KINDS: Evidence[] = ['official', 'secondary'];

/** Shows how many facts of each subject have an official source, and how many a secondary one. */
export function EvidenceCard(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Card style={styles.evidenceCard}>
            <Text color="textSecondary">{t('dataSources.mixed.message')}</Text>
            {SUBJECTS.map((subject) => (
                <EvidenceBar
                    key={subject}
                    title={t(`dataSources.mixed.${subject}`)}
                    counts={CATALOG_META[subject]}
                />
            ))}
        </Card>
    );
}

interface EvidenceBarProps {
    title: string;
    counts: Record<Evidence, number>;
}

function EvidenceBar({ title, counts }: EvidenceBarProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View accessible style={styles.evidence}>
            <Text preset="headline">{title}</Text>
            <View style={styles.bar}>
                {EVIDENCE_KINDS.map((kind) => (
                    <View key={kind} style={[styles[kind], { flexGrow: counts[kind] }]} />
                ))}
            </View>
            <View style={styles.legend}>
                {EVIDENCE_KINDS.map((kind) => (
                    <View key={kind} style={styles.legendItem}>
                        <View style={[styles.legendDot, styles[kind]]} />
                        <Text preset="caption" color="textSecondary" style={styles.legendText}>
                            {t(`dataSources.mixed.${kind}`, { value: counts[kind] })}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
