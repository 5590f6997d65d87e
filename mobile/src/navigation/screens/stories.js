import { NewStoryScreen } from '../../screens/NewStoryScreen.js';
import { StoryViewerScreen } from '../../screens/StoryViewerScreen.js';

export const storiesScreens = {
  NewStory: {
    path: 'stories/new',
    getComponent: () => NewStoryScreen,
    options: { animation: 'slide_from_bottom' },
  },
  StoryViewer: {
    path: 'stories/of/:userId',
    getComponent: () => StoryViewerScreen,
    // A swipe to the right goes to the previous author.
    options: { animation: 'fade', gestureEnabled: false },
  },
};
