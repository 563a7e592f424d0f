import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { askToConfirm, useQuestion } from '../../stores/question';
import { corner, space } from '../../theme';
import { Button } from '../controls/Button';
import { Txt } from '../content/Txt';
import { showFailure } from './toast';

export { askToConfirm };

/** Asks a question made of the true `sentences`, and on a yes does the `step`, showing any failure. */
export async function confirmThen({ sentences, ...question }, step) {
  const message = sentences.filter(Boolean).join('\n\n');
  if (await askToConfirm({ danger: true, ...question, message })) await step().catch(showFailure);
}

const Scrim = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${space.xlarge}px;
  background-color: ${({ theme }) => theme.color.scrim};
`;

const Panel = styled(ScrollView)`
  flex-grow: 0;
  width: 100%;
  max-width: 380px;
  border-radius: ${corner.large}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.color.hairline};
  background-color: ${({ theme }) => theme.color.pane};
`;

/** Mounted once, at the app's root. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, danger, resolve } = question;
  const answer = (isYes) => () => {
    useQuestion.setState({ question: null });
    resolve(isYes);
  };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={answer(false)}>
      <Scrim>
        <Panel contentContainerStyle={{ padding: space.xlarge, gap: space.medium }}>
          <Txt variant="subtitle" role="heading">
            {title}
          </Txt>
          {message ? <Txt tone="soft">{message}</Txt> : null}
          <Button
            kind={danger ? 'danger' : 'main'}
            label={confirmLabel ?? t('common.continue')}
            onPress={answer(true)}
            style={{ marginTop: space.small }}
          />
          <Button kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={answer(false)} />
        </Panel>
      </Scrim>
    </Modal>
  );
}
