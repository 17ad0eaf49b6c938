/** The deep link that ends Google's authorization. The feature's name follows it. */
export const GOOGLE_RETURN_PATH = 'account/google';
