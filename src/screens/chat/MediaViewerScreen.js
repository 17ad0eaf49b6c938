import { useNavigation } from '@react-navigation/native';
import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { ErrorState, IconButton, Screen, ScreenHeader, Spinner } from '../../components';
import { ExternalLinkIcon } from '../../components/icons';
import { useOpenLink } from '../../hooks';
import { buildImageSource } from '../../utils/images';

const MAX_ZOOM_SCALE = 6;

function LoadFailure({ onRetry }) {
  const { t } = useTranslation('chat');
  return <ErrorState message={t('media.loadFailedHint')} onRetry={onRetry} />;
}

function LoadingOverlay() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Spinner size={32} />
    </View>
  );
}

function ZoomableImage({ url, onRetry }) {
  const { t } = useTranslation('chat');
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <LoadFailure onRetry={onRetry} />;
  }
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
      <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
        <Image
          accessible
          accessibilityLabel={t('types.image')}
          source={buildImageSource(url)}
          // A bitmap reduced to the view's size would blur when zoomed. With "fill", Android reduces
          // only a bitmap above its hardware limit, which it would otherwise crash on.
          contentFit="fill"
          allowDownscaling={Platform.OS === 'android'}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasFailed(true)}
          style={[
            fitContainer(aspectRatio ?? 1, containerSize),
            aspectRatio === null && styles.hidden,
          ]}
        />
      </ResumableZoom>
      {aspectRatio === null && <LoadingOverlay />}
    </View>
  );
}

function VideoPlayer({ url, onRetry }) {
  const navigation = useNavigation();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
    return navigation.addListener('blur', () => player.pause());
  }, [navigation, player]);

  if (status === 'error') {
    return <LoadFailure onRetry={onRetry} />;
  }
  return (
    <>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      {status === 'loading' && <LoadingOverlay />}
    </>
  );
}

export function MediaViewerScreen({ route }) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const openLink = useOpenLink();
  const [attemptCount, setAttemptCount] = useState(0);
  const { type, url } = route.params;
  const Viewer = type === 'video' ? VideoPlayer : ZoomableImage;
  const openButton = (
    <IconButton
      variant="plain"
      icon={ExternalLinkIcon}
      iconSize={20}
      label={t('media.openInBrowser')}
      onPress={() => openLink(url)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t(`types.${type}`)} action={openButton} />}>
      <View style={[styles.fill, { marginBottom: insets.bottom }]}>
        <Viewer key={attemptCount} url={url} onRetry={() => setAttemptCount(attemptCount + 1)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  video: { width: '100%', height: '100%' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
