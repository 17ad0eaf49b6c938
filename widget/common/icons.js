// Outline paths on a 24 by 24 grid.
export const CHAT_ICON = 'M7.9 20A9 9 0 1 0 4 16.1L2 22ZM8 12h.01M12 12h.01M16 12h.01';
export const CHEVRON_DOWN_ICON = 'm6 9 6 6 6-6';
export const CLOSE_ICON = 'M18 6 6 18M6 6l12 12';
export const FILE_ICON =
  'M14 2H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V8Zv6h6M8 13h8M8 17h5';
export const PERSON_ICON = 'M12 13a5 5 0 1 0 0-10 5 5 0 0 0 0 10ZM20 21a8 8 0 0 0-16 0';
export const PLUS_ICON = 'M5 12h14M12 5v14';
export const SEND_ICON = 'm5 12 7-7 7 7M12 19V5';
