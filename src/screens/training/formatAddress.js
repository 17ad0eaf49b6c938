/** "https://www.shop.example/menu/" becomes "shop.example/menu". */
export function formatAddress(url) {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}
