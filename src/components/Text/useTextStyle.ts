import { weakMapMemoize } from '@reduxjs/toolkit';
import type { TextStyle } from 'react-native';
import { useTextEnvironment } from '../../providers/TextEnvironmentProvider';
import { createTextStyle, type TextPreset } from '../../theme/typography';

const getTextStyle = weakMapMemoize(createTextStyle);

/** Returns the style of `preset` for the current font scale and script. */
export function useTextStyle(preset: TextPreset): TextStyle {
    const { fontScale, language } = useTextEnvironment();
    return getTextStyle(preset, fontScale, language);
}
