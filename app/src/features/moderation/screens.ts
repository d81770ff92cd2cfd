// One lazy chunk for both screens. Metro moves code that two chunks share into the initial download.
export { ModerationScreen } from './ModerationScreen';
export { ReviewScreen } from './ReviewScreen';
