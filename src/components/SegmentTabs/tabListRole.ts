import { Platform } from 'react-native';

/** VoiceOver announces tabs only inside a view that has the `tabbar` role. */
export const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
