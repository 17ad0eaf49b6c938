import { GlobeIcon, NotebookPenIcon } from '../../components/icons';

/** By a knowledge item's `source`: its icon and its group of `training` texts. */
export const KNOWLEDGE_SOURCES = {
  manual: { icon: NotebookPenIcon, keyPrefix: 'entries' },
  website: { icon: GlobeIcon, keyPrefix: 'pages' },
};
