import { SECOND } from '@family/rules/time/durations';
import { LIMITS } from '@family/rules/limits';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '../../components/content/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Column } from '../../components/layout/Layout';
import { Txt } from '../../components/content/Txt';
import { corner, space } from '../../theme';
import { clipLength } from './wording';

// The bar shares a small phone's width with two buttons.
const TEXT_SCALE = 1.5;

const RedWell = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space.small}px;
  min-height: 48px;
  padding-left: ${space.medium}px;
  padding-right: 2px;
  border-radius: ${corner.large}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.tones.danger.edge};
  background-color: ${({ theme }) => theme.tones.danger.wash};
`;

/** Stands in for the text field while there is a recording. */
export function RecordingBar({ recording: { phase, ms, discard }, isHeld }) {
  const { t } = useTranslation();
  return (
    <RedWell>
      <Icon name={phase === 'recording' ? 'radio-button-on' : 'ellipse-outline'} size={16} tone="danger" />
      <Column $grow $gap={0}>
        <Txt
          variant="caption"
          weight="semibold"
          role="timer"
          maxFontSizeMultiplier={TEXT_SCALE}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {clipLength(ms / SECOND)} / {clipLength(LIMITS.voiceSeconds)}
        </Txt>
        <Txt variant="caption" tone="soft" aria-live="polite" numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE}>
          {t(`messages.voice.${isHeld && phase === 'recording' ? 'held' : phase}`)}
        </Txt>
      </Column>
      {!isHeld && (
        <IconButton plain icon="trash-outline" tone="danger" label={t('messages.voice.discard')} onPress={discard} />
      )}
    </RedWell>
  );
}
