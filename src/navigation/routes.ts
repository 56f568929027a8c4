import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MatchTarget } from '../search/matcher';

export type RouteParams = {
  Library: undefined;
  FolderBrowser: { folderId: string };
  Viewer: {
    folderId: string;
    relPath: string;
    /** The source line to open at. Overrides the stored reading position. */
    line?: number;
    /** The link fragment to open at, without "#". */
    anchor?: string;
    /** The search match to highlight. */
    match?: MatchTarget;
    /** The stale note that the next selection becomes the passage of. */
    reattachNoteId?: string;
  };
  Search: { folderId: string; query?: string };
  Notes: { folderId: string };
  Report: { folderId: string };
  Settings: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
