import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RootParamList } from '../core/navigation';
import type { Session } from '../core/session';
import { DeleteAccountScreen } from '../features/accounts/DeleteAccountScreen';
import { CodeScreen } from '../features/auth/CodeScreen';
import { RulesScreen } from '../features/auth/RulesScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { BlockedUsersScreen } from '../features/blocks/BlockedUsersScreen';
import {
  EditExperienceScreen,
  NewExperienceScreen,
} from '../features/experiences/ExperienceEditorScreens';
import { ExperienceScreen } from '../features/experiences/ExperienceScreen';
import { FilteredFeedScreen } from '../features/experiences/FilteredFeedScreen';
import { InboxScreen } from '../features/inbox/InboxScreen';
import { CompareAppsScreen } from '../features/insights/CompareAppsScreen';
import { NewsScreen } from '../features/news/NewsScreen';
import { EditProfileScreen } from '../features/profiles/EditProfileScreen';
import { ProfileSetupScreen } from '../features/profiles/ProfileSetupScreen';
import { EditQuestionScreen, NewQuestionScreen } from '../features/questions/QuestionEditorScreens';
import { QuestionScreen } from '../features/questions/QuestionScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { DateSafetyScreen } from '../features/safety/DateSafetyScreen';
import { useReducedMotion } from '../ui/use-reduced-motion';
import {
  DeckScreen,
  EditSpotScreen,
  GenreFormScreen,
  GenreListScreen,
  ModerationScreen,
  NewSpotScreen,
  NewsEditorScreen,
  NewsFormScreen,
  ReviewScreen,
  SpotListScreen,
  TopicFormScreen,
  TopicListScreen,
} from './lazy-screens';
import { SettingsScreen } from './SettingsScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

interface RootNavigatorProps {
  status: Session['state']['status'];
  isModerator: boolean;
}

export function RootNavigator({ status, isModerator }: RootNavigatorProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    // "lastUnhandled" opens the link that a guest followed once they have signed in.
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    >
      {(status === 'signedOut' || status === 'expired' || status === 'deleted') && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {status === 'needsProfile' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {status === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="FilteredFeed" component={FilteredFeedScreen} />
          <Stack.Screen name="Experience" component={ExperienceScreen} />
          <Stack.Screen name="NewExperience" component={NewExperienceScreen} />
          <Stack.Screen name="EditExperience" component={EditExperienceScreen} />
          <Stack.Screen name="Question" component={QuestionScreen} />
          <Stack.Screen name="NewQuestion" component={NewQuestionScreen} />
          <Stack.Screen name="EditQuestion" component={EditQuestionScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          {/* On iOS 26 a right swipe anywhere would go back instead of turning the card. */}
          <Stack.Screen
            name="TalkDeck"
            component={DeckScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="News" component={NewsScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="CompareApps" component={CompareAppsScreen} />
          <Stack.Screen name="DateSafety" component={DateSafetyScreen} />
          <Stack.Screen name="NewSpot" component={NewSpotScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
      {isModerator && (
        <>
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="ManageSpots" component={SpotListScreen} />
          <Stack.Screen name="EditSpot" component={EditSpotScreen} />
          <Stack.Screen name="NewsEditor" component={NewsEditorScreen} />
          <Stack.Screen name="NewsForm" component={NewsFormScreen} />
          <Stack.Screen name="GenreList" component={GenreListScreen} />
          <Stack.Screen name="GenreForm" component={GenreFormScreen} />
          <Stack.Screen name="TopicList" component={TopicListScreen} />
          <Stack.Screen name="TopicForm" component={TopicFormScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
