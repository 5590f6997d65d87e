import { RouteLinkScreen } from '../../screens/RouteLinkScreen.js';
import { SavedRouteScreen } from '../../screens/SavedRouteScreen.js';
import { SavedRoutesScreen } from '../../screens/SavedRoutesScreen.js';

export const routesScreens = {
  SavedRoutes: { path: 'routes', getComponent: () => SavedRoutesScreen },
  SavedRoute: { path: 'routes/:id', getComponent: () => SavedRouteScreen },
  RouteLink: { path: 'routes/:id/link', getComponent: () => RouteLinkScreen },
};
