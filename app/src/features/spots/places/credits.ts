interface PlaceDataCredit {
  /** Which part of the index the source supplies. The screen translates this. */
  subject: 'stations' | 'towns' | 'readings';
  name: string;
  url: string;
  license?: { name: string; url: string };
}

/** The sources of the bundled place index, which the app must show. */
export const PLACE_DATA_CREDITS: PlaceDataCredit[] = [
  { subject: 'stations', name: '駅データ.jp', url: 'https://ekidata.jp/' },
  {
    subject: 'towns',
    name: 'GeoNames',
    url: 'https://www.geonames.org/',
    license: { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  },
  {
    subject: 'readings',
    name: 'mecab-ipadic (NAIST)',
    url: 'https://github.com/takuyaa/kuromoji.js/blob/master/NOTICE.md',
  },
];
