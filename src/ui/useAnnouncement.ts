import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `text` when it appears or changes, unless another screen covers this one. */
export function useAnnouncement(text: string): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);
}
