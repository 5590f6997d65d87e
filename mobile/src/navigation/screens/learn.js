import { LessonScreen } from '../../screens/LessonScreen.js';
import { ModuleEditorScreen } from '../../screens/ModuleEditorScreen.js';
import { QuizScreen } from '../../screens/QuizScreen.js';

export const learnScreens = {
  Lesson: { path: 'learn/:topic', getComponent: () => LessonScreen },
  Quiz: { path: 'learn/:topic/quiz', getComponent: () => QuizScreen },
  ModuleEditor: { path: 'admin/lessons/:language/:id?', getComponent: () => ModuleEditorScreen },
};
