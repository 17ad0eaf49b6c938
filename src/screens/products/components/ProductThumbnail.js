import { Image } from 'expo-image';

import { IconTile } from '../../../components';
import { PackageIcon } from '../../../components/icons';
import { colors } from '../../../theme';

export function getImageUri({ image }) {
  return image ? (image.thumbnailUrl ?? image.url) : null;
}

export function ProductThumbnail({ product, size }) {
  if (!product.image) {
    return <IconTile icon={PackageIcon} size={size} />;
  }
  return (
    <Image
      aria-hidden
      // The URL's signature changes between responses, while the file does not.
      source={{ uri: getImageUri(product), cacheKey: product.image.id }}
      recyclingKey={product.id}
      contentFit="cover"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors.skeleton,
      }}
    />
  );
}
