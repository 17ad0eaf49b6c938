import { Image } from 'expo-image';

import { IconTile } from '../../../components';
import { PackageIcon } from '../../../components/icons';
import { colors } from '../../../theme';
import { buildImageSource } from '../../../utils/images';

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
      source={buildImageSource(getImageUri(product))}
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
