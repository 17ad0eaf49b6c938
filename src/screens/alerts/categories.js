import {
  CalendarDaysIcon,
  CircleAlertIcon,
  HandIcon,
  HashIcon,
  MessageSquareIcon,
  ReceiptIcon,
  ShoppingBagIcon,
  UnplugIcon,
} from '../../components/icons';
import { i18n } from '../../i18n';

/** <IconTile> props by the server's category, which is also the id of its Android channel. */
export const CATEGORY_TILES = {
  orders: { icon: ShoppingBagIcon, tone: 'success' },
  receipts: { icon: ReceiptIcon, tone: 'warning' },
  bookings: { icon: CalendarDaysIcon, tone: 'success' },
  handoffs: { icon: HandIcon, tone: 'warning' },
  keywords: { icon: HashIcon, tone: 'accent' },
  comments: { icon: MessageSquareIcon, tone: 'warning' },
  failed_sends: { icon: CircleAlertIcon, tone: 'danger' },
  connections: { icon: UnplugIcon, tone: 'danger' },
};

export function listCategories() {
  return Object.keys(CATEGORY_TILES).map((id) => ({
    id,
    name: i18n.t(`alerts:categories.${id}.name`),
    description: i18n.t(`alerts:categories.${id}.description`),
  }));
}
