import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { teamSessionSchema } from '@/domain/team/teamSession';
import type { FileFormat } from '@/lib/storage/JsonFile';

const teamMembershipSchema = z.object({
  /** The guidance trip on which this phone travels with the team. */
  tripId: z.string(),
  session: teamSessionSchema,
  reachedStopId: z.string().nullable(),
});
export type TeamMembership = z.infer<typeof teamMembershipSchema>;

export const teamMembershipFormat: FileFormat<TeamMembership> = {
  name: 'teamMembership',
  version: 1,
  schema: teamMembershipSchema,
};

/** The ids of the team sessions that the user has left, until the server has confirmed it. */
export const teamDeparturesFormat: FileFormat<string[]> = {
  name: 'teamDepartures',
  version: 1,
  schema: z.array(idSchema),
};
