const MB = 1024 ** 2;

/** For the picked file, and for the XML that a zip unpacks to. */
export const MAX_EXPORT_GB = 8;
export const MAX_EXPORT_BYTES = MAX_EXPORT_GB * 1024 * MB;

/** For one tag with its attributes, or whatever stands between two tags. */
export const MAX_ELEMENT_MB = 1;
export const MAX_ELEMENT_CHARS = MAX_ELEMENT_MB * MB;

/** Heart and sleep samples in one export, which wait in memory at 20 bytes each. */
export const MAX_SAMPLES = 10_000_000;

/** Real exports nest four deep. */
export const MAX_DEPTH = 32;

/** A zip's table of contents; this is room for about 100,000 workout routes. */
export const MAX_DIRECTORY_BYTES = 16 * MB;
