import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useApp } from '../core/context';

/** While the screen is focused, Android's Back button calls `onBack`, if given, instead of leaving it. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const { platform } = useApp();
  const isEnabled = useIsFocused() && onBack !== undefined;
  const handleBack = useLatestCallback(() => onBack?.());
  useEffect(
    () => (isEnabled ? platform.interceptBackButton(handleBack) : undefined),
    [isEnabled, platform, handleBack],
  );
}
