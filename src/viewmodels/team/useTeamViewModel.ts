import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import type { RootNavigation } from '../../navigation/routes';
import { getTeam } from '../../services/teamService';
import { groupByShift } from './groupByShift';

export function useTeamViewModel() {
  const navigation = useNavigation<RootNavigation>();
  const team = useRemoteQuery({ queryKey: ['team'], load: getTeam });
  const members = team.data?.members;
  // One virtualized list, in which each group's heading precedes its members.
  const rows = useMemo(
    () =>
      members &&
      groupByShift(members).flatMap(group => [group, ...group.members]),
    [members],
  );

  return {
    rows: { ...team, data: rows },
    summary: team.data?.summary,
    openMember: (employeeId: string) =>
      navigation.navigate('MemberAttendance', { employeeId }),
    goBack: () => navigation.goBack(),
  };
}
