// One lazy chunk for the forms. The Map tab is in the initial download, so that it opens offline.
export { EditSpotScreen } from './editor/EditSpotScreen';
export { SpotListScreen } from './editor/SpotListScreen';
export { NewSpotScreen } from './form/NewSpotScreen';
