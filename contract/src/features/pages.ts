import { object, string } from 'yup';
import { defineEndpoint, encodeRequest } from '../core/endpoint';
import type { Locale } from '../core/fields';

export const PAGE_NAMES = ['terms', 'privacy', 'contact', 'delete-account'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

export const pageEndpoints = {
  getPublicPage: defineEndpoint({
    method: 'GET',
    path: '/pages/:name',
    summary: 'Get the terms, privacy, contact or account deletion page',
    access: 'guest',
    input: object({
      name: string().oneOf(PAGE_NAMES).required(),
      lang: string().meta({ description: 'ja or en. Defaults to the Accept-Language header' }),
    }),
    responseType: 'text/html; charset=utf-8',
  }),
};

export function getPagePath(name: PageName, locale: Locale): string {
  return encodeRequest(pageEndpoints.getPublicPage, { name, lang: locale }).url;
}
