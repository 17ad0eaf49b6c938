export const stackRoutes = [
  {
    name: 'Training',
    getComponent: () => require('./TrainingScreen').TrainingScreen,
    path: 'training',
  },
  {
    name: 'WebsiteAddress',
    getComponent: () => require('./WebsiteAddressScreen').WebsiteAddressScreen,
    path: 'training/website',
  },
  {
    name: 'WebsitePages',
    getComponent: () => require('./KnowledgeListScreen').WebsitePagesScreen,
    path: 'training/pages',
  },
  {
    name: 'KnowledgeEntries',
    getComponent: () => require('./KnowledgeListScreen').KnowledgeEntriesScreen,
    path: 'training/entries',
  },
  {
    name: 'NewKnowledgeItem',
    getComponent: () => require('./NewKnowledgeItemScreen').NewKnowledgeItemScreen,
    path: 'training/entries/new',
  },
  {
    name: 'KnowledgeItem',
    getComponent: () => require('./KnowledgeItemScreen').KnowledgeItemScreen,
    path: 'training/items/:knowledgeItemId',
    getId: ({ params }) => params.knowledgeItemId,
  },
  {
    name: 'Assets',
    getComponent: () => require('./AssetsScreen').AssetsScreen,
    path: 'training/files',
  },
  {
    name: 'Asset',
    getComponent: () => require('./AssetScreen').AssetScreen,
    path: 'training/files/:assetId',
    getId: ({ params }) => params.assetId,
  },
];
