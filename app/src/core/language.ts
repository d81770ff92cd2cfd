import type { Locale } from '@atobanashi/contract/core/fields';
import { setupI18n } from '@lingui/core';
import { makeAutoObservable } from 'mobx';
import { messages as en } from '../../locales/en.po';
import { messages as ja } from '../../locales/ja.po';
import type { Platform } from '../platform/platform';
import { StoredValue } from './stored-value';

export type LanguageSetting = Locale | 'system';

export class Language {
  readonly i18n = setupI18n({ locale: 'ja', messages: { en, ja } });
  setting: LanguageSetting = 'system';
  private deviceLanguageCode: string | null = null;
  private readonly storedSetting: StoredValue<LanguageSetting>;

  constructor(private readonly platform: Platform) {
    this.storedSetting = new StoredValue(platform.storage, 'language');
    makeAutoObservable<this, 'platform'>(this, { i18n: false, platform: false });
  }

  get locale(): Locale {
    if (this.setting !== 'system') return this.setting;
    return this.deviceLanguageCode === 'en' ? 'en' : 'ja';
  }

  async restoreSetting(): Promise<void> {
    this.applySetting((await this.storedSetting.readValue()) ?? 'system');
  }

  changeSetting(setting: LanguageSetting): void {
    this.applySetting(setting);
    void this.storedSetting.writeValue(setting);
  }

  /** Android does not restart the app when the device's or the app's language changes. */
  followDeviceLanguage(): void {
    if (this.platform.getLanguageCode() !== this.deviceLanguageCode)
      this.applySetting(this.setting);
  }

  private applySetting(setting: LanguageSetting): void {
    this.deviceLanguageCode = this.platform.getLanguageCode();
    this.setting = setting;
    this.i18n.activate(this.locale);
    this.platform.setContentLanguage(this.locale);
  }
}
