/** The deep link that the server redirects to after a provider's authorization. */
export const CONNECTION_RETURN_PATH = 'connections/return';
