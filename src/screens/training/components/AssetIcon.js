import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { IconTile } from '../../../components';
import { FileSpreadsheetIcon, FileTextIcon, MusicIcon } from '../../../components/icons';
import { colors, radii } from '../../../theme';

function getFileIcon(mime) {
  if (mime.startsWith('audio/')) {
    return MusicIcon;
  }
  return /spreadsheet|excel|csv/.test(mime) ? FileSpreadsheetIcon : FileTextIcon;
}

export function AssetIcon({ asset }) {
  const { thumbnailUrl } = asset.mediaFile;

  if (thumbnailUrl) {
    return (
      <Image aria-hidden source={thumbnailUrl} recyclingKey={asset.id} style={styles.thumbnail} />
    );
  }
  return <IconTile icon={getFileIcon(asset.mime)} tone="neutral" />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.raised },
});
