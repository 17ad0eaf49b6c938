export const stackRoutes = [
  { name: 'Report', getComponent: () => require('./ReportScreen').ReportScreen, path: 'report' },
  {
    name: 'ReportTopic',
    getComponent: () => require('./TopicScreen').TopicScreen,
    path: { path: 'report/:days/topics/:topicId', parse: { days: Number } },
    getId: ({ params }) => params.topicId,
  },
];
