import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network at all. Gives the function that stops it. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left on, the library's own probe would call a third party. Our calls tell whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
