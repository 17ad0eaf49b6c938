import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ProgressBar } from '../../../components';
import { useOpenLink } from '../../../hooks';
import { selectUploadProgress } from '../../../redux/outboxSlice';
import { formatFileSize } from '../../../utils/numbers';
import { getFileIcon, MEDIA_ICONS } from '../messageIcons';
import { AudioContent } from './AudioContent';
import { FileSummary } from './FileSummary';
import { PictureContent } from './PictureContent';

const MISSING_FILE_KEYS = { pending: 'downloading', too_large: 'tooLargeToDownload' };

export function hasPicture({ type, mediaFile }) {
  return Boolean(mediaFile) && (type === 'image' || type === 'video');
}

function UploadContent({ outboxEntry: { clientId, file, status } }) {
  const { t } = useTranslation('chat');
  const progress = useSelector((state) => selectUploadProgress(state, clientId));

  return (
    <>
      <FileSummary icon={getFileIcon(file)} title={file.name} detail={formatFileSize(file.size)} />
      {status === 'sending' && (
        <ProgressBar label={t('attachment.uploading', { name: file.name })} progress={progress} />
      )}
    </>
  );
}

/** The file of a message whose type has one. */
export function MediaContent({ message }) {
  const { t } = useTranslation('chat');
  const openLink = useOpenLink();
  const { type, mediaFile, mediaStatus, outboxEntry } = message;

  if (outboxEntry) {
    return <UploadContent outboxEntry={outboxEntry} />;
  }
  if (!mediaFile) {
    return (
      <FileSummary
        icon={MEDIA_ICONS[type]}
        tone="neutral"
        title={t(`types.${type}`)}
        detail={t(`media.${MISSING_FILE_KEYS[mediaStatus] ?? 'unavailable'}`)}
      />
    );
  }
  if (hasPicture(message)) {
    return <PictureContent message={message} />;
  }
  if (type === 'audio') {
    return <AudioContent message={message} />;
  }
  return (
    <FileSummary
      icon={MEDIA_ICONS.file}
      title={mediaFile.fileName}
      detail={formatFileSize(mediaFile.sizeBytes)}
      aria-label={t('media.openFile', { name: mediaFile.fileName })}
      onPress={() => openLink(mediaFile.url)}
    />
  );
}
