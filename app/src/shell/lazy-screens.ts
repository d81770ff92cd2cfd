import { createLazyScreen } from '../ui/create-lazy-screen';

// The only importer of react-native-gesture-handler, which is a tenth of the browser's script.
export const DeckScreen = createLazyScreen(
  async () => (await import('../features/talk/DeckScreen')).DeckScreen,
);
export const ModerationScreen = createLazyScreen(
  async () => (await import('../features/moderation/screens')).ModerationScreen,
);
export const ReviewScreen = createLazyScreen(
  async () => (await import('../features/moderation/screens')).ReviewScreen,
);
export const NewSpotScreen = createLazyScreen(
  async () => (await import('../features/spots/screens')).NewSpotScreen,
);
export const EditSpotScreen = createLazyScreen(
  async () => (await import('../features/spots/screens')).EditSpotScreen,
);
export const SpotListScreen = createLazyScreen(
  async () => (await import('../features/spots/screens')).SpotListScreen,
);
export const NewsEditorScreen = createLazyScreen(
  async () => (await import('../features/news/editor/screens')).NewsEditorScreen,
);
export const NewsFormScreen = createLazyScreen(
  async () => (await import('../features/news/editor/screens')).NewsFormScreen,
);
export const GenreListScreen = createLazyScreen(
  async () => (await import('../features/talk/editor/screens')).GenreListScreen,
);
export const GenreFormScreen = createLazyScreen(
  async () => (await import('../features/talk/editor/screens')).GenreFormScreen,
);
export const TopicListScreen = createLazyScreen(
  async () => (await import('../features/talk/editor/screens')).TopicListScreen,
);
export const TopicFormScreen = createLazyScreen(
  async () => (await import('../features/talk/editor/screens')).TopicFormScreen,
);
