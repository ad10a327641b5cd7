import { useToday } from '../today/useToday';

/** Returns the count on the Requests tab, or undefined for none. */
export function useRequestBadgeCount(): number | undefined {
  const counts = useToday().data?.counts;
  return (
    (counts && counts.pendingApprovalCount + counts.unreadDecisionCount) ||
    undefined
  );
}
