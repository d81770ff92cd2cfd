import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import { getScene, type Scene, type Scenes } from './scenes';
import {
  fillField,
  goOffline,
  pressControl,
  pressFirst,
  selectTab,
  waitForMessage,
  waitForSkeleton,
  type Step,
} from './steps';

const EMPTY_PAGE = { items: [], nextCursor: null };
const EMPTY_TALK_LIBRARY = { revision: crypto.randomUUID(), genres: [], topics: [] };
const SERVER_ERROR = { status: 500 };

function appendSteps(scene: Scene, ...steps: Step[]): Scene {
  return { ...scene, steps: [...(scene.steps ?? []), ...steps] };
}

/** Returns the states of a scene that reads `path`. Its offline state has nothing cached. */
function createStates(name: string, scene: Scene, path: string, emptyResponse?: object): Scenes {
  const failingScene = { ...scene, stub: { path, response: SERVER_ERROR } };
  return {
    [`${name}-loading`]: appendSteps(
      { ...scene, stub: { path, response: 'pending' } },
      waitForSkeleton,
    ),
    [`${name}-error`]: failingScene,
    [`${name}-offline`]: appendSteps(failingScene, goOffline),
    ...(emptyResponse && {
      [`${name}-empty`]: { ...scene, stub: { path, response: { json: emptyResponse } } },
    }),
  };
}

/** The name of a scene, the API path that it reads, and that path's empty response if it has one. */
const READS: [string, string, object?][] = [
  ['home', '/experiences', EMPTY_PAGE],
  ['filtered-feed', '/experiences', EMPTY_PAGE],
  ['experience', '/replies', EMPTY_PAGE],
  ['experience-edit', '/experiences/:experience'],
  ['questions', '/questions', EMPTY_PAGE],
  ['question', '/replies'],
  ['compare', '/insights/apps', { items: [] }],
  ['news', '/news', EMPTY_PAGE],
  ['inbox', '/inbox', EMPTY_PAGE],
  ['map-list', '/spots', { items: [], truncated: false }],
  ['spot', '/spots/:spot/comments', EMPTY_PAGE],
  ['talk', '/talk', EMPTY_TALK_LIBRARY],
  ['deck', '/talk', EMPTY_TALK_LIBRARY],
  ['my-page', '/me/experiences', EMPTY_PAGE],
  ['blocked', '/blocks', EMPTY_PAGE],
  ['queue', '/moderation/queue', EMPTY_PAGE],
  ['log', '/moderation/log', EMPTY_PAGE],
  ['review', '/moderation/targets/reply/:reportedReply'],
  ['spot-list', '/moderation/spots', EMPTY_PAGE],
  ['spot-edit', '/moderation/spots/:spot'],
  ['news-list', '/moderation/news', EMPTY_PAGE],
  ['news-edit', '/moderation/news/:article'],
  ['genre-list', '/talk', EMPTY_TALK_LIBRARY],
  ['topic-list', '/talk'],
];

const SEARCH_SCENE: Scene = {
  path: '/app/search',
  steps: [
    fillField('Search experiences and questions', '初デート'),
    (app) => app.getMessage('Words to try').waitFor({ state: 'hidden' }),
  ],
};

// Home loads beneath a linked post, and its first page does not hold this one.
const UNCACHED_POST_SCENE: Scene = { path: '/app/experiences/:longExperience' };

const failMapStyle: Step = async (app) => {
  await app.page.route(DEFAULT_MAP_STYLE_URL, (route) => route.abort());
  await app.page.reload();
};

const OTHER_STATES: Scenes = {
  'map-error': {
    path: '/app/map',
    stub: { path: '/spots', response: SERVER_ERROR },
    steps: [waitForMessage('Retry')],
  },
  'map-empty': {
    path: '/app/map',
    stub: { path: '/spots', response: { json: { items: [], truncated: false } } },
  },
  'map-style-error': {
    path: '/app/map',
    steps: [failMapStyle, waitForMessage("Couldn't load the map.")],
  },
  'map-search-empty': {
    path: '/app/map',
    steps: [
      fillField('Search for an area, station or spot', '宇宙旅行'),
      waitForMessage('No place found'),
    ],
  },
  'post-excerpt-error': {
    ...getScene('experience'),
    stub: { path: '/experiences/:experience', response: SERVER_ERROR },
    steps: [waitForMessage('Retry')],
  },
  'question-empty': appendSteps(getScene('questions'), pressFirst('link')),
  'my-questions-empty': appendSteps(getScene('my-page-empty'), selectTab('My questions')),
  'liked-empty': appendSteps(getScene('my-page-empty'), selectTab('Liked')),
  'my-replies-empty': appendSteps(getScene('my-page-empty'), selectTab('My replies')),
  'welcome-error': {
    ...getScene('welcome'),
    stub: { path: '/auth/otp/send', response: SERVER_ERROR },
    steps: [
      fillField('E-mail address', 'hana@sample.example'),
      pressControl('Send me a code'),
      waitForMessage('Sign-in unavailable, try again'),
    ],
  },
  'question-new-error': {
    path: '/app/questions/new',
    stub: { path: '/questions', response: SERVER_ERROR },
    steps: [
      pressFirst('radio'),
      fillField('Title', '待ち合わせは何分前に着けばいいですか'),
      pressControl('Post'),
      waitForMessage("Couldn't save — retry"),
    ],
  },
  ...Object.fromEntries(
    ['welcome', 'experience-new', 'spot-pin', 'profile-edit', 'settings'].map((name) => [
      `${name}-offline`,
      appendSteps(getScene(name), goOffline),
    ]),
  ),
};

/** The empty, loading, error and offline states. Only the screenshot script opens them. */
export const STATE_SCENES: Scenes = Object.assign(
  createStates('search', SEARCH_SCENE, '/search'),
  createStates('post', UNCACHED_POST_SCENE, '/experiences/:longExperience'),
  ...READS.map(([name, path, emptyResponse]) =>
    createStates(name, getScene(name), path, emptyResponse),
  ),
  OTHER_STATES,
);
