import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntryNotice } from '../../domain/entryNotice';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const TITLE_KEYS = {
    announced: 'entryNotice.notRequired',
    standing_rule: 'entryNotice.notRequired',
    no_change_found: 'entryNotice.noneFound',
    not_announced: 'entryNotice.notAnnounced',
} as const satisfies Record<EntryNotice['basis'], string>;

/** The footnote of a trip whose dates no entry rule covers. */
export function NoEntryRuleNote({ notice }: { notice: EntryNotice }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isUnannounced = notice.basis === 'not_announced';
    return (
        <View accessible style={[styles.notice, styles.footnote]}>
            <View style={styles.noticeIcon}>
                <Icon
                    name={isUnannounced ? 'information-outline' : 'check-circle-outline'}
                    size={18}
                    color={isUnannounced ? 'textSecondary' : 'positiveText'}
                />
            </View>
            <View style={styles.shrink}>
                <Text preset="caption">{t(TITLE_KEYS[notice.basis], { year: notice.year })}</Text>
                {isUnannounced && (
                    <Text preset="caption" color="textSecondary">
                        {t('entryNotice.previouslyNotRequired', { year: notice.rulesYear })}
                    </Text>
                )}
            </View>
        </View>
    );
}
