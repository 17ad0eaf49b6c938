import { AnswerQuestionScreen } from './AnswerQuestionScreen';
import { BotScreen } from './BotScreen';
import { BotSettingsScreen } from './BotSettingsScreen';
import { TryBotScreen } from './TryBotScreen';
import { UnansweredQuestionsScreen } from './UnansweredQuestionsScreen';

export const tabRoute = { name: 'Bot', component: BotScreen, path: 'bot' };

export const stackRoutes = [
  { name: 'TryBot', component: TryBotScreen, path: 'bot/try' },
  { name: 'BotSettings', component: BotSettingsScreen, path: 'bot/settings' },
  { name: 'UnansweredQuestions', component: UnansweredQuestionsScreen, path: 'bot/questions' },
  {
    name: 'AnswerQuestion',
    component: AnswerQuestionScreen,
    path: 'bot/questions/:groupId',
    getId: ({ params }) => params.groupId,
  },
];
