import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { AdConsent } from '../../domain/settings';
import { useAdConsent, useAdState } from '../../providers/AdProvider';
import { useSetting } from '../../providers/useSetting';
import { useIsLargeText } from '../../store/hooks';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { Sheet } from '../Sheet/Sheet';
import { useStyles } from './style';

/** Asks where consent is required. Closing the sheet without an answer grants nothing. */
export function AdConsentPrompt(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isFocused = useIsFocused();
    const isLargeText = useIsLargeText();
    const consent = useAdConsent();
    const [, saveConsent] = useSetting('adConsent');
    const { hasClosedConsentSheet, closeConsentSheet } = useAdState();
    // A banner below search results can mount while the user is typing.
    const [isMountedWhileTyping] = useState(() => Keyboard.isVisible());

    function saveAnswer(answer: AdConsent): void {
        closeConsentSheet();
        saveConsent(answer);
    }

    if (consent !== 'unknown' || hasClosedConsentSheet || !isFocused || isMountedWhileTyping) {
        return null;
    }
    // Both answers have the same size and color, whatever the length of their labels.
    const answerStyle = !isLargeText && styles.horizontalAnswer;
    return (
        <Sheet
            onClose={closeConsentSheet}
            footer={
                <View style={[styles.answers, !isLargeText && styles.horizontalAnswers]}>
                    <Button
                        label={t('ads.decline')}
                        onPress={() => saveAnswer('denied')}
                        style={answerStyle}
                    />
                    <Button
                        label={t('ads.allow')}
                        onPress={() => saveAnswer('granted')}
                        style={answerStyle}
                    />
                </View>
            }
        >
            <EmptyState
                icon="shield-account-outline"
                title={t('ads.consentTitle')}
                message={t('ads.consentMessage')}
            />
        </Sheet>
    );
}
