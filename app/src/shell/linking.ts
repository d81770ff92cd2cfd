import type { LinkingOptions } from '@react-navigation/native';
import type { RootParamList } from '../core/navigation';

/** The address of each screen, in the browser and in deep links. `/app` keeps them clear of the API. */
export function createLinking(serverUrl: string): LinkingOptions<RootParamList> {
  return {
    prefixes: ['atobanashi://', serverUrl],
    config: {
      path: 'app',
      // Puts the tabs beneath a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Welcome: 'welcome',
        Code: 'code',
        ProfileSetup: 'setup',
        Tabs: {
          screens: {
            Home: 'home',
            Questions: 'questions',
            Map: 'map',
            Talk: 'talk',
            MyPage: 'me',
          },
        },
        FilteredFeed: { path: 'experiences', parse: { satisfaction: Number } },
        NewExperience: 'experiences/new',
        Experience: 'experiences/:id',
        EditExperience: 'experiences/:id/edit',
        NewQuestion: 'questions/new',
        Question: 'questions/:id',
        EditQuestion: 'questions/:id/edit',
        Search: 'search',
        News: 'news',
        Inbox: 'inbox',
        TalkDeck: 'talk/:deckId',
        CompareApps: 'compare',
        DateSafety: 'safety',
        NewSpot: 'spots/new',
        ManageSpots: 'moderation/spots',
        EditSpot: 'moderation/spots/:id',
        EditProfile: 'me/edit',
        Settings: 'settings',
        Rules: 'rules',
        BlockedUsers: 'settings/blocked',
        DeleteAccount: 'settings/delete-account',
        Moderation: 'moderation',
        Review: 'moderation/review/:targetType/:targetId',
        NewsEditor: 'moderation/news',
        NewsForm: 'moderation/news/edit/:id?',
        GenreList: 'moderation/talk',
        GenreForm: 'moderation/talk/edit/:id?',
        TopicList: 'moderation/topics/:genreId',
        TopicForm: 'moderation/topics/:genreId/edit/:id?',
      },
    },
  };
}
