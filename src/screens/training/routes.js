import { AssetScreen } from './AssetScreen';
import { AssetsScreen } from './AssetsScreen';
import { KnowledgeItemScreen } from './KnowledgeItemScreen';
import { KnowledgeEntriesScreen, WebsitePagesScreen } from './KnowledgeListScreen';
import { NewKnowledgeItemScreen } from './NewKnowledgeItemScreen';
import { TrainingScreen } from './TrainingScreen';
import { WebsiteAddressScreen } from './WebsiteAddressScreen';

export const stackRoutes = [
  { name: 'Training', component: TrainingScreen, path: 'training' },
  { name: 'WebsiteAddress', component: WebsiteAddressScreen, path: 'training/website' },
  { name: 'WebsitePages', component: WebsitePagesScreen, path: 'training/pages' },
  { name: 'KnowledgeEntries', component: KnowledgeEntriesScreen, path: 'training/entries' },
  { name: 'NewKnowledgeItem', component: NewKnowledgeItemScreen, path: 'training/entries/new' },
  {
    name: 'KnowledgeItem',
    component: KnowledgeItemScreen,
    path: 'training/items/:knowledgeItemId',
    getId: ({ params }) => params.knowledgeItemId,
  },
  { name: 'Assets', component: AssetsScreen, path: 'training/files' },
  {
    name: 'Asset',
    component: AssetScreen,
    path: 'training/files/:assetId',
    getId: ({ params }) => params.assetId,
  },
];
