import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { teamDeparturesFormat, teamMembershipFormat } from '../team';

test.each([teamMembershipFormat, teamDeparturesFormat])('version 1 of $name opens whole', (format) =>
  expectSampleToOpen(format),
);
