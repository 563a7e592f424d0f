import { useTranslation } from 'react-i18next';
import { assigneesOf } from '../../components/entries/assignees';
import { describeWhen } from '../../components/entries/wording';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';
import { useNow } from '../../hooks/useNow';

/** The choice between several of today's entries that share one pin. */
export function EntrySheet({ occurrences, members, onOpen, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Sheet open={occurrences.length > 0} undimmed title={t('map.layers.entries')} onClose={onClose}>
      <RowGroup>
        {occurrences.map((occurrence) => {
          const assignees = assigneesOf(occurrence.entry, members);
          return (
            <ListRow
              key={occurrence.key}
              leading={<MemberAvatar member={assignees[0]} />}
              title={occurrence.entry.title}
              detail={[describeWhen(occurrence, now), ...assignees.map(({ nickname }) => nickname)].join(' · ')}
              onPress={() => onOpen(occurrence)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
