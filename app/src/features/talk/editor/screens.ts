// The entry of the talk editor's chunk, which only moderators load.
export { GenreFormScreen } from './GenreFormScreen';
export { GenreListScreen } from './GenreListScreen';
export { TopicFormScreen } from './TopicFormScreen';
export { TopicListScreen } from './TopicListScreen';
