/** An address that opens a screen of the phone app from outside it. */
export const appLink = (path: string): string => `petrel:/${path}`;

export const placePath = (placeId: string): string => `/place/${placeId}`;
