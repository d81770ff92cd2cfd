import { PAGE_NAMES } from '@atobanashi/contract/features/pages';
import { ABUSIVE_TEXT } from '../../server/test/support/moderation';
import { LONG_SPOT_NAME_PREFIX, type SceneData } from './scene-data';
import {
  fillField,
  goOffline,
  pressControl,
  pressFirst,
  selectTab,
  signInAsNewUser,
  waitForMessage,
  waitForPin,
  waitForSkeleton,
  waitForText,
  type Step,
} from './steps';

/** Replaces the server's response to one API path. */
export interface ApiStub {
  /** `:name` stands for that entry of `SceneData.ids`. */
  path: string;
  /** `pending` never responds. */
  response: 'pending' | { status?: number; json?: object };
}

export interface Scene {
  /** `:name` stands for that entry of `SceneData.ids`. */
  path: string;
  /** Defaults to `member`. */
  viewer?: keyof SceneData['viewers'] | 'guest';
  /** They must change nothing on the server that another scene needs. */
  steps?: Step[];
  stub?: ApiStub;
}

export type Scenes = Record<string, Scene>;

function assignViewer(viewer: Scene['viewer'], scenes: Scenes): Scenes {
  return Object.fromEntries(
    Object.entries(scenes).map(([name, scene]) => [name, { ...scene, viewer }]),
  );
}

const SPOT_NAME = '丸の内仲通り';
const SEARCH_FIELD = 'Search experiences and questions';
const PLACE_FIELD = 'Search for an area, station or spot';
const CLUSTER_LABEL = /^2( spots|件のスポット)$/;
const openMenu = pressControl('Menu');
const showSpotList = pressControl('Show as a list');
const openSpot = [showSpotList, pressFirst('button', SPOT_NAME)];
const openLongSpot = [
  fillField(PLACE_FIELD, LONG_SPOT_NAME_PREFIX),
  pressFirst('button', LONG_SPOT_NAME_PREFIX),
];
const openSpotForm = [
  fillField(PLACE_FIELD, '東京タワー'),
  pressFirst('button', '東京タワー'),
  pressControl('Use this location'),
];

const GUEST_SCENES: Scenes = {
  welcome: { path: '/' },
  'welcome-invalid': { path: '/', steps: [pressControl('Send me a code')] },
  code: {
    path: '/',
    steps: [
      fillField('E-mail address', 'hana@sample.example'),
      pressControl('I already have a code'),
    ],
  },
  'profile-setup': { path: '/', steps: [signInAsNewUser, waitForMessage('Nickname')] },
  'rules-sheet': { path: '/', steps: [signInAsNewUser, pressControl('Community rules')] },
  ...Object.fromEntries(PAGE_NAMES.map((name) => [`page-${name}`, { path: `/pages/${name}` }])),
};

const MEMBER_SCENES: Scenes = {
  home: { path: '/app/home' },
  'home-loading': {
    path: '/app/home',
    stub: { path: '/experiences', response: 'pending' },
    steps: [waitForSkeleton],
  },
  'home-error': { path: '/app/home', stub: { path: '/experiences', response: { status: 500 } } },
  'home-offline': { path: '/app/home', steps: [goOffline] },
  'filter-app': { path: '/app/home', steps: [pressControl('App')] },
  'filter-mbti': { path: '/app/home', steps: [pressControl("Author's MBTI")] },
  experience: { path: '/app/experiences/:experience' },
  'experience-missing': { path: '/app/experiences/999999' },
  'experience-new': { path: '/app/experiences/new' },
  'experience-invalid': { path: '/app/experiences/new', steps: [pressControl('Post')] },
  'experience-edit': { path: '/app/experiences/:experience/edit' },
  'discard-draft': {
    path: '/app/experiences/new',
    steps: [pressFirst('radio'), pressControl('Discard draft')],
  },
  'replace-post': {
    path: '/app/questions/new',
    stub: {
      path: '/questions',
      response: { status: 409, json: { code: 'already_sent', contentId: '1' } },
    },
    steps: [
      pressFirst('radio'),
      fillField('Title', '待ち合わせは何分前に着けばいいですか'),
      pressControl('Post'),
      waitForMessage('Replace it'),
    ],
  },
  'think-twice': {
    path: '/app/experiences/:experience',
    steps: [
      fillField('Write a reply', ABUSIVE_TEXT),
      pressControl('Send'),
      waitForMessage('Read it once more?'),
    ],
  },
  'author-menu': { path: '/app/me', steps: [openMenu] },
  'delete-post': { path: '/app/me', steps: [openMenu, pressControl('Delete')] },
  'reader-menu': { path: '/app/questions', steps: [openMenu] },
  report: { path: '/app/questions', steps: [openMenu, pressControl('Report this')] },
  block: { path: '/app/questions', steps: [openMenu, pressFirst('button', /Block|ブロック/)] },
  'block-long': {
    path: '/app/questions/:longQuestion',
    steps: [openMenu, pressFirst('button', /Block|ブロック/)],
  },
  search: { path: '/app/search' },
  'search-results': {
    path: '/app/search',
    steps: [fillField(SEARCH_FIELD, '初デート'), waitForText('見本')],
  },
  compare: { path: '/app/compare' },
  'compare-met-again': { path: '/app/compare', steps: [selectTab('Met again')] },
  'filtered-feed': { path: '/app/experiences?appName=Pairs' },
  'compare-trouble': { path: '/app/compare', steps: [selectTab('Trouble')] },
  news: { path: '/app/news' },
  'news-article': { path: '/app/news', steps: [pressFirst('button', '見本')] },
  inbox: { path: '/app/inbox' },
  questions: { path: '/app/questions' },
  question: { path: '/app/questions/:question' },
  'question-new': { path: '/app/questions/new' },
  'question-edit': { path: '/app/questions/:question/edit' },
  map: { path: '/app/map', steps: [waitForPin(SPOT_NAME)] },
  'map-list': { path: '/app/map', steps: [showSpotList] },
  'map-offline': { path: '/app/map', steps: [showSpotList, goOffline] },
  'map-search': {
    path: '/app/map',
    steps: [fillField(PLACE_FIELD, 'うめだ'), waitForText('梅田')],
  },
  'map-credits': { path: '/app/map', steps: [pressControl('About the map')] },
  spot: { path: '/app/map', steps: openSpot },
  'tell-friend': { path: '/app/map', steps: [...openSpot, pressControl('Tell a friend')] },
  'spot-pin': { path: '/app/spots/new' },
  'spot-new': { path: '/app/spots/new', steps: openSpotForm },
  'spot-restored-draft': {
    path: '/app/spots/new',
    steps: [
      ...openSpotForm,
      fillField('Address (optional)', '港区芝公園'),
      (app) => app.waitForStoredText('港区芝公園'),
      (app) => app.page.reload(),
      pressControl('Use this location'),
      waitForMessage('No, another place'),
    ],
  },
  'spot-duplicate': {
    path: '/app/spots/new',
    steps: [
      fillField(PLACE_FIELD, LONG_SPOT_NAME_PREFIX),
      pressFirst('button', LONG_SPOT_NAME_PREFIX),
      pressControl('Use this location'),
      pressFirst('radio'),
      pressControl('Add to the map'),
      waitForMessage('See the existing spot'),
    ],
  },
  talk: { path: '/app/talk' },
  'talk-loading': {
    path: '/app/talk',
    stub: { path: '/talk', response: 'pending' },
    steps: [waitForSkeleton],
  },
  deck: { path: '/app/talk/:genre' },
  'deck-empty': { path: '/app/talk/starred' },
  safety: { path: '/app/safety' },
  'safety-result': {
    path: '/app/safety',
    steps: [pressFirst('checkbox'), pressControl('See the result')],
  },
  'help-lines': { path: '/app/safety', steps: [selectTab('Help lines')] },
  'my-page': { path: '/app/me' },
  'my-replies': { path: '/app/me', steps: [selectTab('My replies')] },
  'profile-edit': { path: '/app/me/edit' },
  'discard-profile': {
    path: '/app/me/edit',
    steps: [
      pressControl('Unset', 'radio'),
      pressControl('Back'),
      waitForMessage('Leave without saving?'),
    ],
  },
  settings: { path: '/app/settings' },
  language: { path: '/app/settings', steps: [pressFirst('button', /Language|言語/)] },
  export: { path: '/app/settings', steps: [pressControl('Export my data')] },
  'sign-out': { path: '/app/settings', steps: [pressControl('Sign out')] },
  rules: { path: '/app/rules' },
  'delete-account': { path: '/app/settings/delete-account' },
  'delete-account-confirm': {
    path: '/app/settings/delete-account',
    steps: [pressControl('Delete my posts too', 'radio'), pressControl('Delete my account')],
  },
};

const EMPTY_SCENES: Scenes = {
  'my-page-empty': { path: '/app/me' },
  'inbox-empty': { path: '/app/inbox' },
  'blocked-empty': { path: '/app/settings/blocked' },
  'search-empty': {
    path: '/app/search',
    steps: [
      fillField(SEARCH_FIELD, '宇宙旅行'),
      waitForMessage('Nothing found. Try fewer or shorter words, or ask everyone.'),
    ],
  },
};

const LONG_TEXT_SCENES: Scenes = {
  'my-page-long': { path: '/app/me' },
  'experience-long': { path: '/app/me', steps: [pressFirst('link')] },
  'question-long': { path: '/app/me', steps: [selectTab('My questions'), pressFirst('link')] },
  'question-edit-long': { path: '/app/questions/:longQuestion/edit' },
  'my-replies-long': { path: '/app/me', steps: [selectTab('My replies')] },
  'spot-long': { path: '/app/map', steps: openLongSpot },
  'same-building': {
    path: '/app/map',
    steps: [
      ...openLongSpot,
      pressControl('Close'),
      waitForPin(CLUSTER_LABEL),
      pressFirst('button', CLUSTER_LABEL),
    ],
  },
  blocked: { path: '/app/settings/blocked' },
};

const SUSPENSION_SCENES: Scenes = {
  'my-page-suspended': { path: '/app/me' },
  'inbox-suspended': { path: '/app/inbox' },
};

const REVIEW_PATH = '/app/moderation/review/reply/:reportedReply';
const MEMBER_REVIEW_PATH = '/app/moderation/review/user/:suspendedMember';

const MODERATOR_SCENES: Scenes = {
  'my-page-moderator': { path: '/app/me' },
  queue: { path: '/app/moderation' },
  'queue-selection': { path: '/app/moderation', steps: [pressFirst('checkbox')] },
  'dismiss-selection': {
    path: '/app/moderation',
    steps: [pressFirst('checkbox'), (app) => app.getControl('button', 'Dismiss').last().click()],
  },
  suspend: { path: '/app/moderation', steps: [pressControl('Suspend')] },
  log: { path: '/app/moderation', steps: [selectTab('Log')] },
  editors: { path: '/app/moderation', steps: [selectTab('Editors')] },
  review: { path: REVIEW_PATH },
  'review-long': { path: '/app/moderation/review/question/:longQuestion' },
  'review-member': { path: MEMBER_REVIEW_PATH },
  hide: { path: REVIEW_PATH, steps: [pressControl('Hide')] },
  'dismiss-reporter': { path: REVIEW_PATH, steps: [pressControl('Dismiss all of theirs')] },
  'lift-suspension': {
    path: MEMBER_REVIEW_PATH,
    steps: [pressControl('Member…'), pressControl('Lift the suspension')],
  },
  'member-actions': { path: REVIEW_PATH, steps: [pressControl('Member…')] },
  'reset-nickname': {
    path: REVIEW_PATH,
    steps: [pressControl('Member…'), pressControl('Reset the nickname')],
  },
  'spot-list': { path: '/app/moderation/spots' },
  'spot-edit': { path: '/app/moderation/spots/:spot' },
  'news-list': { path: '/app/moderation/news' },
  'news-edit': { path: '/app/moderation/news/edit/:article' },
  'discard-article': {
    path: '/app/moderation/news/edit/:article',
    steps: [pressControl('Discard article')],
  },
  'genre-list': { path: '/app/moderation/talk' },
  'genre-edit': { path: '/app/moderation/talk/edit/:genre' },
  'delete-genre': { path: '/app/moderation/talk/edit/:genre', steps: [pressControl('Delete')] },
  'undo-changes': {
    path: '/app/moderation/talk/edit/:genre',
    steps: [fillField('Name in English', 'Pastimes'), pressControl('Undo changes')],
  },
  'topic-list': { path: '/app/moderation/topics/:genre' },
  'topic-new': { path: '/app/moderation/topics/:genre/edit' },
  'topic-edit': { path: '/app/moderation/topics/:genre/edit/:topic' },
};

/** Every screen and kind of sheet that a browser can show, for accessibility tests and screenshots. */
export const SCENES: Scenes = {
  ...assignViewer('guest', GUEST_SCENES),
  ...MEMBER_SCENES,
  ...assignViewer('newMember', EMPTY_SCENES),
  ...assignViewer('verboseMember', LONG_TEXT_SCENES),
  ...assignViewer('suspendedMember', SUSPENSION_SCENES),
  ...assignViewer('moderator', MODERATOR_SCENES),
};

export function getScene(name: string, scenes = SCENES): Scene {
  const scene = scenes[name];
  if (!scene) throw new Error(`No scene is named "${name}"`);
  return scene;
}
