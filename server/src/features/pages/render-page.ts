import type { Locale } from '@atobanashi/contract/core/fields';
import { getPagePath, PAGE_NAMES, type PageName } from '@atobanashi/contract/features/pages';
import { escapeUTF8 as escapeHtml } from 'entities';
import { PAGE_TITLES, type Block, type PublicPage, type Section } from './page';
import { STYLESHEET } from './stylesheet';

const PRODUCT_NAME = { ja: 'あとばなし', en: 'Atobanashi' };
const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };
const BRAND_MARK_PATH =
  'M15.2 73.8A46 41 0 1 1 37.3 86.4C30.5 91.5 21.5 94 12.5 94c-1.8 0-2.6-1.9-1.4-3.2 4.2-4.8 5.8-11 4.1-17Z' +
  'M45.6 24.4A23 23 0 1 0 72.4 52.2c.4-1.7-1.4-2.7-2.7-1.7A16.6 16.6 0 0 1 47.2 27.2c1-1.4 .1-3.1-1.6-2.8Z';

function renderText(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderPageLink(name: PageName, locale: Locale, currentName?: PageName): string {
  const currentAttribute = name === currentName ? ' aria-current="page"' : '';
  const label = escapeHtml(PAGE_TITLES[name][locale]);
  return `<a href="${getPagePath(name, locale)}"${currentAttribute}>${label}</a>`;
}

function renderBlock(block: Block, locale: Locale): string {
  if ('paragraph' in block) return renderText('p', block.paragraph[locale]);
  if ('bullets' in block)
    return `<ul>${block.bullets.map((item) => renderText('li', item[locale])).join('')}</ul>`;
  if ('steps' in block)
    return `<ol>${block.steps.map((item) => renderText('li', item[locale])).join('')}</ol>`;
  if ('linkedPage' in block) return `<p>${renderPageLink(block.linkedPage, locale)}</p>`;
  if ('button' in block)
    return `<p><a class="button" href="${escapeHtml(block.url)}">${escapeHtml(block.button[locale])}</a></p>`;
  const entries = block.definitions.map(
    ({ term, description }) =>
      renderText('dt', term[locale]) + renderText('dd', description[locale]),
  );
  return `<dl>${entries.join('')}</dl>`;
}

function renderSection({ heading, blocks }: Section, locale: Locale): string {
  const body = blocks.map((block) => renderBlock(block, locale)).join('\n');
  return `<section>${renderText('h2', heading[locale])}\n${body}</section>`;
}

export function renderPage(name: PageName, page: PublicPage, locale: Locale): string {
  const otherLocale = locale === 'ja' ? 'en' : 'ja';
  const title = PAGE_TITLES[name][locale];
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', `${title} | ${PRODUCT_NAME[locale]}`)}
<style>${STYLESHEET}</style>
</head>
<body>
<header>
<a class="brand" href="/"><svg viewBox="0 0 100 100" aria-hidden="true"><path fill-rule="evenodd" d="${BRAND_MARK_PATH}"/></svg>${PRODUCT_NAME[locale]}</a>
<a href="${getPagePath(name, otherLocale)}" lang="${otherLocale}" hreflang="${otherLocale}">${LANGUAGE_NAMES[otherLocale]}</a>
</header>
<main>
${renderText('h1', title)}
${renderText('p', page.introduction[locale])}
${page.sections.map((section) => renderSection(section, locale)).join('\n')}
</main>
<footer><nav>${PAGE_NAMES.map((linkedName) => renderPageLink(linkedName, locale, name)).join('')}</nav></footer>
</body>
</html>
`;
}
