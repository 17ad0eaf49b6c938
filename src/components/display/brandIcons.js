import { faFacebookMessenger } from '@fortawesome/free-brands-svg-icons/faFacebookMessenger';
import { faGoogle } from '@fortawesome/free-brands-svg-icons/faGoogle';
import { faInstagram } from '@fortawesome/free-brands-svg-icons/faInstagram';
import { faTelegram } from '@fortawesome/free-brands-svg-icons/faTelegram';
import { faTiktok } from '@fortawesome/free-brands-svg-icons/faTiktok';
import { faWhatsapp } from '@fortawesome/free-brands-svg-icons/faWhatsapp';
import { Path, Svg } from 'react-native-svg';

/** Gives a Font Awesome brand glyph the `size` and `color` props of a lucide icon. */
function createBrandIcon({ icon: [width, height, , , pathData] }) {
  return function BrandIcon({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={pathData} fill={color} />
      </Svg>
    );
  };
}

export const GoogleIcon = createBrandIcon(faGoogle);
export const InstagramIcon = createBrandIcon(faInstagram);
export const MessengerIcon = createBrandIcon(faFacebookMessenger);
export const TelegramIcon = createBrandIcon(faTelegram);
export const TikTokIcon = createBrandIcon(faTiktok);
export const WhatsAppIcon = createBrandIcon(faWhatsapp);
