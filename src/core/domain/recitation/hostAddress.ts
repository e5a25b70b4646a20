const SECURE = /^https:\/\/[\w.-]+(:\d+)?(\/[^\s?#]*)?$/i;
const LOCAL =
  /^https?:\/\/(localhost|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?(\/[^\s?#]*)?$/i;

/** The configured address if it may be used: HTTPS, or in development one on the local network. */
export function usableHostAddress(configured: unknown, isDevelopment: boolean) {
  const address = typeof configured === 'string' ? configured.trim() : '';
  return (LOCAL.test(address) ? isDevelopment : SECURE.test(address)) ? address : undefined;
}
