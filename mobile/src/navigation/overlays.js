import { FeedbackHost } from '../components/feedback/FeedbackHost.js';
import { LessonKeeper } from '../components/lessons/LessonKeeper.js';
import { EarlyDownload } from '../components/pictures/EarlyDownload.js';
import { StillnessPrompt } from '../components/recording/StillnessPrompt.js';

/** What lies over every screen and sheet, lowest first. Each may call `useNavigation`. */
export const OVERLAYS = [LessonKeeper, EarlyDownload, FeedbackHost, StillnessPrompt];
