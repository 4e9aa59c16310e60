/** The routes and their parameters. */
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Insights: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Rescue: undefined;
  /** An entry to edit, or the time to offer for a new one. */
  EntryEdit: { entryId?: string; suggestedAt?: number };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
