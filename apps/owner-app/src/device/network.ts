import NetInfo from '@react-native-community/netinfo';

export function onNetworkChange(listener: () => void): () => void {
  // Its own reachability test would call a third party; the app asks its API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(listener);
}
