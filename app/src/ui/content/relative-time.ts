import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useSyncExternalStore } from 'react';
import { useApp } from '../../core/context';

export function formatRelativeTime(i18n: I18n, timestamp: string): string {
  const date = new Date(timestamp);
  const now = new Date();
  const minutes = Math.floor((now.getTime() - date.getTime()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n._(msg`just now`);
  if (hours < 1) return i18n._(msg`${minutes}m ago`);
  if (days < 1) return i18n._(msg`${hours}h ago`);
  if (days < 7) return i18n._(msg`${days}d ago`);
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return i18n.date(date, { year, month: 'short', day: 'numeric' });
}

/** Updates on a return from the background, where a phone may keep the app for days. */
export function useRelativeTime(timestamp: string): string {
  const { i18n } = useLingui();
  const { platform } = useApp();
  return useSyncExternalStore(platform.watchForeground, () => formatRelativeTime(i18n, timestamp));
}
