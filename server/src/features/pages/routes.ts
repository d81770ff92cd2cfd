import type { Locale } from '@atobanashi/contract/core/fields';
import { pageEndpoints, type PageName } from '@atobanashi/contract/features/pages';
import type { Config } from '../../core/config';
import type { RouteContext } from '../../core/http/router';
import { createContactPage } from './contact-page';
import { createDeletionPage } from './deletion-page';
import type { PublicPage } from './page';
import { createPrivacyPage } from './privacy-page';
import { renderPage } from './render-page';
import { createTermsPage } from './terms-page';

const PAGE_FACTORIES: Record<PageName, (config: Config) => PublicPage> = {
  terms: createTermsPage,
  privacy: createPrivacyPage,
  contact: createContactPage,
  'delete-account': createDeletionPage,
};

/** As in the app: English if the first of `languageTags` is English, and otherwise Japanese. */
function chooseLocale(languageTags = ''): Locale {
  return /^en\b/i.test(languageTags) ? 'en' : 'ja';
}

export function registerPageRoutes({ addRoute, config }: RouteContext): void {
  addRoute(pageEndpoints.getPublicPage, async ({ input: { name, lang }, request }) => {
    const locale = chooseLocale(lang || request.headers['accept-language']);
    return renderPage(name, PAGE_FACTORIES[name](config), locale);
  });
}
