import { NativeModules } from 'react-native';
import './notifications';

// Hermes lacks these, so code that relies on one must fail here as it would on a phone.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');

// React captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
// The preset's mock would record each of the scheduler's calls.
performance.now = () => Date.now();

// The native halves of libraries whose JavaScript halves run unchanged.
NativeModules.RNCAsyncStorage = {};
NativeModules.RNCNetInfo.configure = () => {};
NativeModules.RNCNetInfo.getCurrentState = async () => ({ type: 'wifi', isConnected: true });
NativeModules.RNCSafeAreaContext.getConstants = () => ({
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
});
for (const name of [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
]) {
  NativeModules[`MLRN${name}Module`] = {};
}
NativeModules.MLRNLogModule = { onLog: () => ({ remove() {} }) };
