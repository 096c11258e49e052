export interface SeedUser {
  id: string;
  nickname: string;
  email: string;
}

export type SeedUsers = Record<'theo' | 'mara' | 'jonas' | 'ines' | 'kenji' | 'lena' | 'noor', SeedUser>;

export function defineSeedUser(nickname: string, id: string): SeedUser {
  return { id, nickname, email: `${id}@flockway.test` };
}

/** An id selects the avatar colour, hence the two with an initial. `idSuffix` gives a test its own copy. */
export function defineSeedUsers(idSuffix = ''): SeedUsers {
  return {
    theo: defineSeedUser('Theo', `theo${idSuffix}`),
    mara: defineSeedUser('Mara', `mara${idSuffix}`),
    jonas: defineSeedUser('Jonas', `jonas${idSuffix}`),
    ines: defineSeedUser('Inês', `ines-d${idSuffix}`),
    kenji: defineSeedUser('Kenji', `kenji${idSuffix}`),
    lena: defineSeedUser('Lena', `lena${idSuffix}`),
    noor: defineSeedUser('Noor', `noor-k${idSuffix}`),
  };
}

export const SEED_USERS = defineSeedUsers();
