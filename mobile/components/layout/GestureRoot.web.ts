// In a browser, gestures use pointer events and need no native root view.
export { View as GestureRoot } from 'react-native';
