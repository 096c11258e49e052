export interface SeedUser {
  id: string;
  nickname: string;
  email: string;
}

export type SeedUsers = Record<'theo' | 'mara' | 'jonas' | 'ines' | 'kenji' | 'lena' | 'noor', SeedUser>;

export function defineSeedUser(nickname: string, id: string): SeedUser {
  return { id, nickname, email: `${id}@flockway.test` };
}

/** `idSuffix` gives a browser test its own copy of the users. */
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
