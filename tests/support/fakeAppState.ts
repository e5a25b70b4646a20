import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Takes over AppState, and gives the function that tells its listeners of a change. */
export function fakeAppState() {
  const listeners = new Set();
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
}
