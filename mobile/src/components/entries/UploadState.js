import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useImageProgress } from '../../hooks/useEntries';
import { Icon } from '../content/Icon';

const Veil = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
  gap: 6px;
  background-color: ${({ theme }) => theme.color.scrim};
`;

function Progress({ imageKey }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const percent = Math.round((useImageProgress(imageKey) ?? 0) * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('entries.photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ width: '70%', height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: color.track }}
    >
      <View style={{ width: `${percent}%`, height: 4, backgroundColor: color.onAccent }} />
    </View>
  );
}

/** Lies over the thumbnail of an image that has not reached the server. */
export function UploadState({ image: { key, status } }) {
  if (status === 'saved') return null;
  return (
    <Veil>
      <Icon name={status === 'failed' ? 'warning' : 'cloud-upload-outline'} tone="onAccent" />
      {status === 'sending' && <Progress imageKey={key} />}
    </Veil>
  );
}
