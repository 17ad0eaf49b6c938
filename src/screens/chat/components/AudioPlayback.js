import { useNavigation } from '@react-navigation/native';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components';

const STATUS_INTERVAL_MS = 100;

const AudioPlaybackContext = createContext(null);

export function useAudioPlayback() {
  return useContext(AudioPlaybackContext);
}

/** Owns a chat's only audio player, so playback outlives a recycled row and never overlaps. */
export function AudioPlaybackProvider({ children }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const player = useAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
  const [activeMessageId, setActiveMessageId] = useState(null);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) {
        showSnackbar(t('media.playbackFailed'));
      }
      if (error || didJustFinish) {
        setActiveMessageId(null);
      }
    });
    return () => subscription.remove();
  }, [player, showSnackbar, t]);

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  const contextValue = useMemo(() => {
    function resumePlayback() {
      try {
        player.play();
      } catch (error) {
        // iOS refuses the audio session during a phone call.
        console.warn('Activating the audio session failed.', error);
        showSnackbar(t('media.playbackFailed'));
      }
    }

    async function playMessage({ id, mediaFile }) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      player.replace({ uri: mediaFile.playbackUrl ?? mediaFile.url });
      resumePlayback();
      setActiveMessageId(id);
    }
    return { player, activeMessageId, playMessage, resumePlayback };
  }, [player, activeMessageId, showSnackbar, t]);

  return <AudioPlaybackContext value={contextValue}>{children}</AudioPlaybackContext>;
}
