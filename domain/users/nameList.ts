import { i18n } from '@/locales';

export const MAX_LISTED_NAME_COUNT = 3;

/** "Mara", "Mara and Jonas", "Mara, Jonas, Inês and 4 others". `names` can be a prefix of `totalCount` names. */
export function formatNameList(
  names: readonly string[],
  totalCount: number = names.length,
  maxListedCount: number = MAX_LISTED_NAME_COUNT,
): string {
  const listedNames = names.slice(0, maxListedCount);
  const otherCount = totalCount - listedNames.length;
  const lastName =
    otherCount > 0 ? i18n.t('chats:names.others', { count: otherCount }) : (listedNames.pop() ?? '');
  if (listedNames.length === 0) return lastName;
  return i18n.t('chats:names.list', { names: listedNames.join(', '), lastName });
}
