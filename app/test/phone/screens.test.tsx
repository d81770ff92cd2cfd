import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { signIn } from '../../../server/dev/api-client';
import {
  createEmail,
  createMember,
  createModerator,
  EXPERIENCE_INPUT,
  postExperience,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../../../server/test/support/fixtures';
import { sendReport } from '../../../server/test/support/moderation';
import { deleteNewsData, postNews } from '../../../server/test/support/news-fixtures';
import { postSpot, SPOT_INPUT } from '../../../server/test/support/spots';
import {
  fillField,
  keepDataBetweenTests,
  launchApp,
  pressControl,
  server,
} from './support/launch-app';

type Viewer = 'guest' | 'newAccount' | 'moderator';

const REPLY_BODY = 'わかります';
const HEADLINE = '新しい本人確認の仕組み';
const BLOCKED_NICKNAME = 'しぐれ';

/** For each route: its link, and a text that it shows once its code and data have loaded. */
const SCREENS: Record<string, { path: string; text: string; viewer?: Viewer }> = {
  Welcome: { path: 'welcome', text: 'Send me a code', viewer: 'guest' },
  ProfileSetup: { path: 'setup', text: 'Set up your profile', viewer: 'newAccount' },
  Home: { path: 'home', text: EXPERIENCE_INPUT.body },
  Questions: { path: 'questions', text: QUESTION_INPUT.title },
  Map: { path: 'map', text: 'Café' },
  Talk: { path: 'talk', text: 'Hobbies' },
  MyPage: { path: 'me', text: EXPERIENCE_INPUT.body },
  FilteredFeed: { path: 'experiences?appName=Pairs', text: EXPERIENCE_INPUT.body },
  Experience: { path: 'experiences/:experience', text: REPLY_BODY },
  NewExperience: { path: 'experiences/new', text: 'Impressions' },
  EditExperience: { path: 'experiences/:experience/edit', text: 'Impressions' },
  Question: { path: 'questions/:question', text: REPLY_BODY },
  NewQuestion: { path: 'questions/new', text: 'Post' },
  EditQuestion: { path: 'questions/:question/edit', text: 'Save' },
  Search: { path: 'search', text: 'Search' },
  News: { path: 'news', text: HEADLINE },
  Inbox: { path: 'inbox', text: REPLY_BODY },
  TalkDeck: { path: 'talk/:genre', text: 'Shuffle' },
  CompareApps: { path: 'compare', text: 'How we count' },
  DateSafety: { path: 'safety', text: 'See the result' },
  NewSpot: { path: 'spots/new', text: 'Use this location' },
  EditProfile: { path: 'me/edit', text: 'Nickname' },
  Settings: { path: 'settings', text: 'Language' },
  Rules: { path: 'rules', text: 'No slander' },
  BlockedUsers: { path: 'settings/blocked', text: BLOCKED_NICKNAME },
  DeleteAccount: { path: 'settings/delete-account', text: 'Delete my account' },
  Moderation: { path: 'moderation', text: REPLY_BODY },
  Review: { path: 'moderation/review/reply/:reply', text: REPLY_BODY },
  ManageSpots: { path: 'moderation/spots', text: SPOT_INPUT.name },
  EditSpot: { path: 'moderation/spots/:spot', text: 'Feature this spot' },
  NewsEditor: { path: 'moderation/news', text: 'Edit news' },
  NewsForm: { path: 'moderation/news/edit/:news', text: 'Summary' },
  GenreList: { path: 'moderation/talk', text: 'Edit topics' },
  GenreForm: { path: 'moderation/talk/edit/:genre', text: 'Name in Japanese' },
  TopicList: { path: 'moderation/topics/:genre', text: 'Hobbies' },
  TopicForm: { path: 'moderation/topics/:genre/edit', text: 'Topic in Japanese' },
};

async function createScenario() {
  await deleteNewsData(server.databaseUrl);
  const moderator = await createModerator(server);
  const member = await createMember(server);
  const blockedMember = await createMember(server, { nickname: BLOCKED_NICKNAME });
  await moderator.callApi(api.blockUser, { userId: blockedMember.user.id });
  const experience = await postExperience(moderator);
  const question = await postQuestion(moderator);
  await postReply(member, question.id, REPLY_BODY);
  const reply = await postReply(member, experience.id, REPLY_BODY);
  await sendReport(moderator, reply);
  const ids: Record<string, string | undefined> = {
    experience: experience.id,
    question: question.id,
    reply: reply.id,
    spot: (await postSpot(member)).id,
    news: (await postNews(moderator, { headline: HEADLINE })).id,
    genre: (await moderator.callApi(api.getTalkLibrary)).genres[0]?.id,
  };
  const newAccount = { token: (await signIn(server, createEmail())).token, user: null };
  return { ids, sessions: { guest: undefined, newAccount, moderator } };
}

keepDataBetweenTests();
let scenario: Awaited<ReturnType<typeof createScenario>>;
beforeAll(async () => {
  scenario = await createScenario();
});

/** Returns the props that React Navigation has passed to the mounted screens. */
function getMountedScreens() {
  return screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation).map(
    ({ props }) => props,
  );
}

function getFocusedRouteNames() {
  return getMountedScreens()
    .filter(({ navigation }) => navigation.isFocused())
    .map(({ route }) => route.name);
}

async function launchFromLink(routeName: string) {
  const { path, viewer = 'moderator' } = SCREENS[routeName];
  const resolvedPath = path.replace(/:(\w+)/g, (_match, name) => scenario.ids[name]);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`atobanashi://app/${resolvedPath}`);
  await launchApp(scenario.sessions[viewer], {
    location: { locateDevice: async () => ({ status: 'notGranted' }) },
  });
  await waitFor(() => expect(getFocusedRouteNames()).toContain(routeName));
}

test.each(Object.keys(SCREENS))('%s mounts from its link', async (routeName) => {
  await launchFromLink(routeName);

  expect(await screen.findAllByText(SCREENS[routeName].text)).not.toHaveLength(0);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
});

test('Code mounts once an address is entered', async () => {
  await launchFromLink('Welcome');

  await fillField('E-mail address', createEmail());
  await pressControl('button', 'I already have a code');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

test.each(['Welcome', 'ProfileSetup', 'Home'])(
  'every route that is registered beside %s has a test',
  async (routeName) => {
    await launchFromLink(routeName);

    const registeredNames = getMountedScreens().flatMap(
      ({ navigation }) => navigation.getState().routeNames,
    );
    const testedNames = [...Object.keys(SCREENS), 'Code', 'Tabs'];
    expect([...new Set(registeredNames)].filter((name) => !testedNames.includes(name))).toEqual([]);
  },
);
