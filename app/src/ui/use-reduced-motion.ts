import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The setting can only be read asynchronously. Starting from its last value keeps a component that
// mounts later from animating until its own read completes.
let lastKnownValue = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownValue);
  useEffect(() => {
    function updateValue(value: boolean): void {
      lastKnownValue = value;
      setIsReduced(value);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateValue);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
