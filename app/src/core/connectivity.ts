import { makeAutoObservable } from 'mobx';
import type { Platform, Unsubscribe } from '../platform/platform';

export class Connectivity {
  isOnline = true;
  isForeground = true;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  watchPlatform(platform: Platform): Unsubscribe {
    const subscriptions = [
      platform.watchNetwork(this.setOnline),
      platform.watchForeground(this.setForeground),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
  }

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
  }
}
