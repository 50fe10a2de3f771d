/** Drops separators, and the bracketed trunk prefix of a number such as `+49 (0)30 123456`. */
export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/(\d\D*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
