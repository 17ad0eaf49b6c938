export const tabRoute = {
  name: 'Bot',
  getComponent: () => require('./BotScreen').BotScreen,
  path: 'bot',
};

export const stackRoutes = [
  { name: 'TryBot', getComponent: () => require('./TryBotScreen').TryBotScreen, path: 'bot/try' },
  {
    name: 'BotSettings',
    getComponent: () => require('./BotSettingsScreen').BotSettingsScreen,
    path: 'bot/settings',
  },
  {
    name: 'UnansweredQuestions',
    getComponent: () => require('./UnansweredQuestionsScreen').UnansweredQuestionsScreen,
    path: 'bot/questions',
  },
  {
    name: 'AnswerQuestion',
    getComponent: () => require('./AnswerQuestionScreen').AnswerQuestionScreen,
    path: 'bot/questions/:groupId',
    getId: ({ params }) => params.groupId,
  },
];
