import { type Relationships, relationshipsSchema } from '@/domain/friends/relationships';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const relationshipsFormat: FileFormat<Relationships> = {
  name: 'relationships',
  version: 1,
  schema: relationshipsSchema,
};
