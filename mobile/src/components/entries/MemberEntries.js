import { addDays } from '@family/rules/time/days';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntriesQuery, useOccurrences, useTodos } from '../../hooks/useEntries';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayOf } from '../../utils/time';
import { Button } from '../controls/Button';
import { Column } from '../layout/Layout';
import { QueryState } from '../feedback/QueryState';
import { Txt } from '../content/Txt';
import { assignedTo } from './assignees';
import { EntryRow } from './EntryRow';

const PAGE = 5;

/** A member's overdue to-dos and coming week, with each repeat once, for Member Detail. */
export function MemberEntries({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEntriesQuery();
  const now = useNow();
  const today = dayOf(now);
  const [shown, setShown] = useState(PAGE);
  const week = assignedTo([member.id], useOccurrences(today, addDays(today, 6)));
  const waiting = assignedTo([member.id], useTodos().today);
  const inOrder = sortBy(unionBy(waiting, week, 'key'), ({ startsAt }) => startsAt ?? now);
  // A daily chore would otherwise fill the list.
  const occurrences = uniqBy(inOrder, ({ status, key, entryId }) => (status === 'done' ? key : entryId));

  return (
    <Column $gap={space.small}>
      <Txt variant="heading" role="heading" aria-level={2}>
        {t('entries.member.title')}
      </Txt>
      <QueryState query={query}>
        {occurrences.length === 0 && <Txt tone="soft">{t('entries.member.empty')}</Txt>}
        {occurrences.slice(0, shown).map((occurrence) => (
          <EntryRow key={occurrence.key} occurrence={occurrence} now={now} />
        ))}
        {occurrences.length > shown && (
          <Button kind="link" label={t('entries.member.more')} onPress={() => setShown(shown + 2 * PAGE)} />
        )}
      </QueryState>
      <Button
        compact
        kind="quiet"
        icon="add"
        label={t('entries.member.add')}
        onPress={() => navigation.navigate('EntryEditor', { memberId: member.id })}
      />
      <Button
        kind="link"
        label={t('entries.member.skip')}
        onPress={() => navigation.navigate('SkipRange', { memberId: member.id })}
      />
    </Column>
  );
}
