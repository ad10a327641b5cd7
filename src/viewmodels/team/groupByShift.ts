import type { DayShift } from '../../models/attendance';
import type { TeamMember } from '../../models/team';

export type ShiftGroup = {
  id: string;
  /** Null for the members who have no shift. */
  shift: DayShift | null;
  members: TeamMember[];
};

function getStartTime({ shift }: ShiftGroup): number {
  return shift ? Date.parse(shift.start) : Number.MAX_SAFE_INTEGER;
}

/**
 * Returns the groups in order of start, each with its `notIn` members first.
 * A shift on two work dates is two groups.
 */
export function groupByShift(members: TeamMember[]): ShiftGroup[] {
  const groups = new Map<string, ShiftGroup>();
  const orderedMembers = [
    ...members.filter(({ status }) => status === 'notIn'),
    ...members.filter(({ status }) => status !== 'notIn'),
  ];
  for (const member of orderedMembers) {
    const { shift } = member.day;
    const id = shift ? `${shift.start} ${shift.name}` : 'noShift';
    const group = groups.get(id) ?? { id, shift, members: [] };
    group.members.push(member);
    groups.set(id, group);
  }
  return [...groups.values()].sort(
    (first, second) => getStartTime(first) - getStartTime(second),
  );
}
