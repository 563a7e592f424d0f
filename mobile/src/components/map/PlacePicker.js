import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TabBarCover } from '../../hooks/useBottomClearance';
import { COLUMN_WIDTH } from '../../theme';
import { LabelledInput } from '../forms/LabelledInput';
import { Screen } from '../layout/Screen';
import { PlaceChoices } from './picker/PlaceChoices';
import { PointPicker } from './picker/PointPicker';
import { SearchResults } from './picker/SearchResults';

function OpenPicker({ recent = [], searchOnly, onPick, onClose }) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [text, setText] = useState('');
  const [pinning, setPinning] = useState(null);

  function pick({ name, lat, lng, radiusM }) {
    onPick({ name, lat, lng, radiusM });
    onClose();
  }
  function point(start) {
    if (!searchOnly) setPinning({ start });
    else if (start) pick({ ...start, name: '' });
    else onClose();
  }
  const back = pinning ? () => setPinning(null) : onClose;
  const typed = text.trim();

  const list = (
    <Screen title={t('map.picker.title')} onBack={back}>
      <LabelledInput
        icon="search"
        aria-label={t('map.picker.search')}
        placeholder={t('map.picker.search')}
        hint={typed ? undefined : t('places.searchHint')}
        value={text}
        autoFocus={searchOnly}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
      />
      {typed !== '' && <SearchResults text={typed} recent={recent} onPick={pick} onPoint={point} />}
      {typed === '' && !searchOnly && <PlaceChoices recent={recent} onPick={pick} onPoint={point} />}
    </Screen>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      aria-label={t('map.picker.title')}
      onRequestClose={back}
    >
      {/* A modal is a window of its own, outside the frame that keeps the app clear of the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, alignItems: 'center', backgroundColor: color.page }}>
        <View style={{ flex: 1, width: '100%', maxWidth: COLUMN_WIDTH }}>
          <TabBarCover value={null}>
            {pinning ? <PointPicker start={pinning.start} onPick={pick} onBack={back} /> : list}
          </TabBarCover>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * Chooses a place from the family's spots, `recent` places, search, pasted coordinates, the map or where the phone is.
 * It calls `onPick({name, lat, lng, radiusM?})`, whose radius would cover the place's grounds, and then `onClose`.
 * A screen with a map of its own asks for `searchOnly`, and gets pasted coordinates with an empty name.
 */
export function PlacePicker({ visible, ...props }) {
  return visible ? <OpenPicker {...props} /> : null;
}
