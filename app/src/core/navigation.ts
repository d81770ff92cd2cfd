import type { FeedFilters } from '@atobanashi/contract/features/experiences';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Questions: undefined;
  Map: undefined;
  Talk: undefined;
  MyPage: undefined;
};

/** Parameters appear in the browser's address bar, so they hold ids and never a member's text. */
export type RootParamList = {
  Welcome: undefined;
  Code: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FilteredFeed: FeedFilters | undefined;
  Experience: { id: string; replyId?: string };
  NewExperience: undefined;
  EditExperience: { id: string };
  Question: { id: string; replyId?: string };
  NewQuestion: undefined;
  EditQuestion: { id: string };
  Search: undefined;
  News: undefined;
  Inbox: undefined;
  TalkDeck: { deckId: string };
  CompareApps: undefined;
  DateSafety: undefined;
  NewSpot: undefined;
  EditSpot: { id: string };
  ManageSpots: undefined;
  EditProfile: undefined;
  Settings: undefined;
  Rules: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Moderation: undefined;
  Review: TargetKey;
  NewsEditor: undefined;
  NewsForm: { id?: string } | undefined;
  GenreList: undefined;
  GenreForm: { id?: string } | undefined;
  TopicList: { genreId: string };
  TopicForm: { genreId: string; id?: string };
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
