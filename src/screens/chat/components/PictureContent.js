import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { ImageOffIcon, PlayIcon } from '../../../components/icons';
import { colors, radii, spacing } from '../../../theme';
import { formatPlaybackTime } from '../../../utils/durations';
import { buildImageSource } from '../../../utils/images';
import { MEDIA_INSET } from './Bubble';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

function getAspectRatio({ width, height }) {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** A photo, or a video's poster frame, that opens the full-screen viewer. */
export function PictureContent({ message }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [failedUrl, setFailedUrl] = useState(null);
  const { id, type, mediaFile } = message;
  const { url, thumbnailUrl, durationSeconds } = mediaFile;
  const isVideo = type === 'video';
  const pictureUrl = isVideo ? thumbnailUrl : (thumbnailUrl ?? url);

  return (
    <Touchable
      aria-label={t(isVideo ? 'media.openVideo' : 'media.openImage')}
      onPress={() => navigation.navigate('MediaViewer', { type, url })}
      style={[styles.frame, { aspectRatio: getAspectRatio(mediaFile) }]}
    >
      <Image
        source={buildImageSource(pictureUrl)}
        recyclingKey={id}
        contentFit="cover"
        onError={() => setFailedUrl(pictureUrl)}
        style={StyleSheet.absoluteFill}
      />
      {!isVideo && failedUrl === pictureUrl && (
        <ImageOffIcon size={28} color={colors.textSecondary} />
      )}
      {isVideo && (
        <View style={styles.playButton}>
          <PlayIcon size={22} color={colors.white} fill={colors.white} />
        </View>
      )}
      {isVideo && Boolean(durationSeconds) && (
        <View style={styles.duration}>
          <Text variant="pill">{formatPlaybackTime(durationSeconds)}</Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    width: '100%',
    borderRadius: radii.bubble - MEDIA_INSET,
    backgroundColor: colors.skeleton,
  },
  playButton: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: colors.backdrop },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
});
