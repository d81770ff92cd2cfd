// The entry of the news editor's chunk, which only moderators load.
export { NewsEditorScreen } from './NewsEditorScreen';
export { NewsFormScreen } from './NewsFormScreen';
