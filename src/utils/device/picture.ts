/**
 * Asks for a photograph, and gives the codes in it, or null if none was chosen. Only a browser offers
 * this, because it withholds the live camera from a page that came over plain HTTP.
 */
export const scanPicture: (() => Promise<string[] | null>) | null = null;
