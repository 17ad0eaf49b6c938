import {
  AtSignIcon,
  CircleQuestionMarkIcon,
  FileTextIcon,
  ImageIcon,
  MapPinIcon,
  MicIcon,
  ReplyIcon,
  ShareIcon,
  ShoppingBagIcon,
  ShoppingCartIcon,
  StickerIcon,
  TagIcon,
  UserIcon,
  VideoIcon,
} from '../../components/icons';

/** By message type. Types without a file are absent. */
export const MEDIA_ICONS = {
  audio: MicIcon,
  image: ImageIcon,
  video: VideoIcon,
  file: FileTextIcon,
};

export const CONTEXT_ICONS = {
  quote: ReplyIcon,
  story_reply: ReplyIcon,
  story_mention: AtSignIcon,
  shared_post: ShareIcon,
  ad: TagIcon,
  location: MapPinIcon,
  contact_card: UserIcon,
  cart: ShoppingCartIcon,
  catalog: ShoppingBagIcon,
  sticker: StickerIcon,
  unsupported: CircleQuestionMarkIcon,
};

/** @param {import('../../services/device/mediaPicker').PickedFile} file */
export function getFileIcon(file) {
  const [mimeCategory] = file.type.split('/');
  return MEDIA_ICONS[mimeCategory] ?? MEDIA_ICONS.file;
}
