import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryPicture, Thumbnail } from '../../../components/entries/Thumbnail';
import { UploadState } from '../../../components/entries/UploadState';
import { Column, Inline } from '../../../components/layout/Layout';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { Tappable } from '../../../components/controls/Tappable';
import { corner, space } from '../../../theme';
import { UploadTrouble } from '../UploadTrouble';
import { PhotoGallery } from './PhotoGallery';

export function Photos({ entry }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const { images } = entry;
  return (
    <Column $gap={space.small}>
      <SectionLabel>{t('entries.photos.title')}</SectionLabel>
      <Inline $wrap>
        {images.map((image, index) => (
          <Tappable
            key={image.key}
            aria-label={t('entries.photos.numbered', { number: index + 1, total: images.length })}
            onPress={() => setOpenIndex(index)}
            style={{ flexGrow: 1, flexBasis: images.length === 3 ? '30%' : '45%' }}
          >
            <Thumbnail image={image} style={{ height: images.length === 1 ? 180 : 120, borderRadius: corner.control }}>
              {/* At this size a thumbnail is soft, so it only stands in until the photo comes. */}
              <EntryPicture image={image} />
              <UploadState image={image} />
            </Thumbnail>
          </Tappable>
        ))}
      </Inline>
      <UploadTrouble entry={entry} />
      {openIndex !== null && (
        <PhotoGallery images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Column>
  );
}
