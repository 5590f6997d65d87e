import { EventPosterScreen } from '../../screens/EventPosterScreen.js';
import { RideCardScreen } from '../../screens/RideCardScreen.js';

// A swipe to the right goes to the previous layout.
const options = { animation: 'slide_from_bottom', gestureEnabled: false };

export const cardsScreens = {
  RideCard: { path: 'rides/:id/card', getComponent: () => RideCardScreen, options },
  EventPoster: { path: 'events/:id/poster', getComponent: () => EventPosterScreen, options },
};
