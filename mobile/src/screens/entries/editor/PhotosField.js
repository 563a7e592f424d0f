import { LIMITS } from '@family/rules/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { keepUpload, releaseUpload } from '../../../api/media';
import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { Thumbnail } from '../../../components/entries/Thumbnail';
import { UploadState } from '../../../components/entries/UploadState';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { IconButton } from '../../../components/controls/IconButton';
import { Inline } from '../../../components/layout/Layout';
import { showFailure } from '../../../components/feedback/toast';
import { choosePhotos, photoFromCamera, recoverPhotos } from '../../../device/photos';
import { serverNow } from '../../../sync/clock';
import { logFailure } from '../../../utils/logFailure';
import { UploadTrouble } from '../UploadTrouble';
import { useDraft } from './useDraft';

const limit = LIMITS.imagesPerEntry;
const PHOTO_SIZE = { height: 104 };

function DraftPhoto({ photo, image, removeLabel, onRemove }) {
  return (
    <View style={{ flexBasis: '47%', flexGrow: 1, maxWidth: '49%' }}>
      <Thumbnail image={photo} style={PHOTO_SIZE}>
        {image && <UploadState image={image} />}
      </Thumbnail>
      <IconButton
        icon="close"
        label={removeLabel}
        onPress={onRemove}
        style={{ position: 'absolute', top: 4, right: 4 }}
      />
    </View>
  );
}

/** `picking` is the `{source, since}` of photos that are on their way, if any: the form must not be saved without them. */
export function PhotosField({ entry, isResumed, picking, onPicking }) {
  const { t } = useTranslation();
  const { draft, change, getValues } = useDraft();
  const [trouble, setTrouble] = useState(null);
  const { photos } = draft;
  const room = limit - photos.length;

  function troubleWith(outcome) {
    if (!outcome) {
      const onAction = () => Linking.openSettings().catch(showFailure);
      return { message: t('entries.photos.cameraDenied'), actionLabel: t('entries.photos.openSettings'), onAction };
    }
    if (outcome.unreadable > 0) return { message: t('entries.photos.unreadable', { count: outcome.unreadable }) };
    return outcome.surplus > 0 ? { message: t('entries.photos.surplus', { limit }) } : null;
  }

  async function take(picked) {
    try {
      const outcome = await picked;
      // Out of the cache at once, so that they last as long as the draft.
      const keys = await Promise.all(outcome?.uris.map((uri) => keepUpload(uri)) ?? []);
      change({ photos: [...getValues('photos'), ...keys.map((key) => ({ key, isNew: true }))] });
      setTrouble(troubleWith(outcome));
    } catch (error) {
      logFailure('pick a photo')(error);
      setTrouble({ message: t('entries.photos.failed') });
    }
  }

  async function add(source, pick) {
    onPicking({ source, since: serverNow() });
    await take(pick(room));
    onPicking(null);
  }

  const recover = useEffectEvent(() => isResumed && recoverPhotos(room).then(take, logFailure('recover a photo')));
  useEffect(() => void recover(), []);

  const addButton = (source, icon, pick) => (
    <Button
      compact
      kind="quiet"
      icon={icon}
      label={t(`entries.photos.${source}`)}
      busy={picking?.source === source}
      disabled={Boolean(picking)}
      onPress={() => add(source, pick)}
      style={{ flex: 1 }}
    />
  );

  return (
    <FieldFrame label={t('entries.photos.count', { count: photos.length, limit })}>
      {photos.length > 0 && (
        <Inline $wrap>
          {photos.map((photo, index) => (
            <DraftPhoto
              key={photo.key}
              photo={photo}
              image={entry?.images.find(({ key }) => key === photo.key)}
              removeLabel={t('entries.photos.remove', { number: index + 1 })}
              onRemove={() => {
                change({ photos: photos.filter((other) => other !== photo) });
                setTrouble(null);
                if (photo.isNew) releaseUpload(photo.key).catch(logFailure('remove a photo'));
              }}
            />
          ))}
        </Inline>
      )}
      {entry && <UploadTrouble entry={entry} />}
      {trouble && <Banner {...trouble} />}
      {room > 0 && (
        <Inline style={{ alignItems: 'stretch' }}>
          {addButton('choose', 'images-outline', choosePhotos)}
          {addButton('take', 'camera-outline', photoFromCamera)}
        </Inline>
      )}
    </FieldFrame>
  );
}
