import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the caller is mounted, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);
}
