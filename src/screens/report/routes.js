import { ReportScreen } from './ReportScreen';
import { TopicScreen } from './TopicScreen';

export const stackRoutes = [
  { name: 'Report', component: ReportScreen, path: 'report' },
  {
    name: 'ReportTopic',
    component: TopicScreen,
    path: { path: 'report/:days/topics/:topicId', parse: { days: Number } },
    getId: ({ params }) => params.topicId,
  },
];
