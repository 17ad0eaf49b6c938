import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../../components';
import { colors, radii } from '../../../theme';
import { buildImageSource } from '../../../utils/images';
import { getFileIcon } from '../../chat/messageIcons';

export function AssetIcon({ asset }) {
  const { thumbnailUrl } = asset.mediaFile;

  if (thumbnailUrl) {
    return (
      <Image
        aria-hidden
        source={buildImageSource(thumbnailUrl)}
        recyclingKey={asset.id}
        style={styles.thumbnail}
      />
    );
  }
  return <IconTile icon={getFileIcon({ type: asset.mime })} tone="neutral" />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.raised },
});
