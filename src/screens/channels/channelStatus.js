const TONES_BY_STATUS = { connected: 'success', connecting: 'neutral', disconnected: 'neutral' };

/** Returns the key of the channel's status under `channels:statuses`, and its tone. */
export function getChannelStatus(channel) {
  if (channel.status === 'error') {
    return { statusKey: channel.lastError ?? 'error', tone: 'danger' };
  }
  if (channel.status === 'connected' && channel.paused) {
    return { statusKey: 'paused', tone: 'neutral' };
  }
  return { statusKey: channel.status, tone: TONES_BY_STATUS[channel.status] };
}
