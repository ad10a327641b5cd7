import type { Schemas } from './schemas';

export type Team = Schemas['Team'];

export type TeamMember = Schemas['TeamMemberItem'];

export type MemberStatus = TeamMember['status'];
