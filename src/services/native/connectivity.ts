import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '..';

// By default NetInfo polls a remote host to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as connected, so that it blocks no action. */
function getIsConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export async function fetchIsConnected(): Promise<boolean> {
  return getIsConnected(await NetInfo.fetch());
}

export const connectivity: Connectivity = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(getIsConnected(state))),
};
