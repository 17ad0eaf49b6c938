import { useAudioPlayerStatus } from 'expo-audio';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { PauseIcon, PlayIcon } from '../../../components/icons';
import { colors, opacities, radii, sizes, spacing } from '../../../theme';
import { formatPlaybackTime } from '../../../utils/durations';
import { useAudioPlayback } from './AudioPlayback';
import { useBubblePalette } from './Bubble';

const BAR_COUNT = 20;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 24;
const MAX_LEVEL = 100;
const SEEK_STEPS = { increment: 0.1, decrement: -0.1 };

function getBarHeight(waveform, barIndex) {
  const level = waveform?.[Math.floor((barIndex * waveform.length) / BAR_COUNT)] ?? 0;
  return MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * level) / MAX_LEVEL;
}

/** `progress`, and the argument of `onSeek`, are fractions of the duration. */
function Waveform({ waveform, progress, onSeek }) {
  const { t } = useTranslation('chat');
  const palette = useBubblePalette();
  const widthRef = useRef(1);

  return (
    <View
      accessible={Boolean(onSeek)}
      aria-hidden={!onSeek}
      // With role="slider", iOS does not set the trait that enables VoiceOver's swipes.
      accessibilityRole="adjustable"
      aria-label={t('media.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      accessibilityActions={Object.keys(SEEK_STEPS).map((name) => ({ name }))}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(progress + SEEK_STEPS[nativeEvent.actionName])
      }
      onStartShouldSetResponder={() => Boolean(onSeek)}
      onResponderRelease={({ nativeEvent }) => onSeek?.(nativeEvent.locationX / widthRef.current)}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      style={styles.waveform}
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const isPlayed = index / BAR_COUNT < progress;
        const barStyle = {
          height: getBarHeight(waveform, index),
          backgroundColor: colors[isPlayed ? palette.highlight : palette.detail],
        };
        return <View key={index} style={[styles.bar, barStyle, !isPlayed && styles.unplayed]} />;
      })}
    </View>
  );
}

function PlayerControls({ waveform, seconds, progress = 0, isPlaying = false, onToggle, onSeek }) {
  const { t } = useTranslation('chat');
  const palette = useBubblePalette();
  const Icon = isPlaying ? PauseIcon : PlayIcon;
  const iconColor = palette.highlight === 'accent' ? colors.onAccent : colors.accent;

  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={t(isPlaying ? 'media.pause' : 'media.play')}
        onPress={onToggle}
        style={styles.touchTarget}
      >
        <View style={[styles.button, { backgroundColor: colors[palette.highlight] }]}>
          <Icon size={16} color={iconColor} fill={iconColor} />
        </View>
      </Touchable>
      <Waveform waveform={waveform} progress={progress} onSeek={onSeek} />
      {seconds !== null && (
        <Text variant="caption" color={palette.detail} style={styles.time}>
          {formatPlaybackTime(seconds)}
        </Text>
      )}
    </View>
  );
}

function ActivePlayerControls({ mediaFile }) {
  const { player, resumePlayback } = useAudioPlayback();
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const totalSeconds = mediaFile.durationSeconds ?? duration;

  return (
    <PlayerControls
      waveform={mediaFile.waveform}
      seconds={currentTime}
      progress={totalSeconds ? Math.min(currentTime / totalSeconds, 1) : 0}
      isPlaying={playing}
      onToggle={() => (playing ? player.pause() : resumePlayback())}
      onSeek={(fraction) => player.seekTo(Math.min(Math.max(fraction, 0), 1) * totalSeconds)}
    />
  );
}

export function AudioContent({ message }) {
  const { activeMessageId, playMessage } = useAudioPlayback();
  const { mediaFile } = message;

  // Only the active message subscribes to the player's frequent status updates.
  if (message.id === activeMessageId) {
    return <ActivePlayerControls mediaFile={mediaFile} />;
  }
  return (
    <PlayerControls
      waveform={mediaFile.waveform}
      seconds={mediaFile.durationSeconds}
      onToggle={() => playMessage(message)}
    />
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  touchTarget: { ...centered, width: sizes.touchTarget, height: sizes.touchTarget, margin: -4 },
  button: { ...centered, width: 36, height: 36, borderRadius: radii.round },
  waveform: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 140,
    height: sizes.touchTarget,
    marginVertical: -4,
  },
  bar: { width: 3, borderRadius: 2, pointerEvents: 'none' },
  unplayed: { opacity: opacities.disabled },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
