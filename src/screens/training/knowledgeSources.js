import { GlobeIcon, NotebookPenIcon } from '../../components/icons';

/** By a knowledge item's `source`: its icon and its group of texts. */
export const KNOWLEDGE_SOURCES = {
  manual: { icon: NotebookPenIcon, keyPrefix: 'training:entries' },
  website: { icon: GlobeIcon, keyPrefix: 'training:pages' },
};
