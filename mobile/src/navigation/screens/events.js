import { EventDetailScreen } from '../../screens/EventDetailScreen.js';
import { RequestEventScreen } from '../../screens/RequestEventScreen.js';

export const eventsScreens = {
  RequestEvent: { path: 'events/request', getComponent: () => RequestEventScreen },
  EventDetail: { path: 'events/:id', getComponent: () => EventDetailScreen },
};
