import {
  BriefcaseIcon,
  PartyPopperIcon,
  SmileIcon,
  TagIcon,
  ZapIcon,
} from '../../components/icons';

/** `id` is the business's `characterId`. */
export const CHARACTERS = [
  { id: 1, key: 'friendly', icon: SmileIcon },
  { id: 2, key: 'formal', icon: BriefcaseIcon },
  { id: 3, key: 'brief', icon: ZapIcon },
  { id: 4, key: 'playful', icon: PartyPopperIcon },
  { id: 5, key: 'seller', icon: TagIcon },
];
