import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

function isCanonicalPhoneNumber(value: string): boolean {
  const phoneNumber = parsePhoneNumberFromString(value);
  return phoneNumber?.number === value && phoneNumber.isValid();
}

/** An address in canonical form (E.164, or lower case), so that one address maps to one account. */
export const signInAddressSchema = z.discriminatedUnion('channel', [
  z.object({ channel: z.literal('phone'), value: z.string().refine(isCanonicalPhoneNumber) }),
  z.object({ channel: z.literal('email'), value: z.email().max(MAX_EMAIL_LENGTH).lowercase() }),
]);
export type SignInAddress = z.infer<typeof signInAddressSchema>;
export type SignInChannel = SignInAddress['channel'];

/**
 * Converts typed `text` to a canonical address, or returns null if it is not a valid one.
 * `regionCode` is the country assumed for a phone number in national format.
 */
export function parseSignInAddress(
  channel: SignInChannel,
  text: string,
  regionCode: string | null,
): SignInAddress | null {
  // Contacts apps wrap copied text in invisible direction marks.
  const visibleText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
  const country = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  const value =
    channel === 'email'
      ? visibleText.toLowerCase()
      : parsePhoneNumberFromString(visibleText, country)?.number;
  return signInAddressSchema.safeParse({ channel, value }).data ?? null;
}

export function formatSignInAddress({ channel, value }: SignInAddress): string {
  if (channel === 'email') return value;
  return parsePhoneNumberFromString(value)?.formatInternational() ?? value;
}
