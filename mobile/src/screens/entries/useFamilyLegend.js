import { useState } from 'react';
import { useMembers } from '../../api/status';
import { space } from '../../theme';
import { MemberFilter } from '../../components/members/MemberFilter';

/**
 * Gives the chosen `memberIds`, less anyone who has since left, and the `legend` that chooses them.
 * With one member chosen, `newEntryParams` make a new entry theirs, so that it does not vanish once saved.
 */
export function useFamilyLegend() {
  const members = useMembers();
  const [chosen, setChosen] = useState([]);
  const hasLeft = (id) => !members.some((member) => member.id === id);
  if (chosen.some(hasLeft)) setChosen(chosen.filter((id) => !hasLeft(id)));
  const legend = (
    <MemberFilter
      members={members}
      value={chosen}
      onChange={setChosen}
      contentContainerStyle={{ paddingHorizontal: space.large }}
    />
  );
  return { memberIds: chosen, legend, newEntryParams: chosen.length === 1 ? { memberId: chosen[0] } : {} };
}
