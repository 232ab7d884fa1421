/** The words for an activity's intensity, from 1 to 3. */
export const INTENSITY_LABELS = ['Light', 'Moderate', 'Heavy'];

/** The words for a night's quality, from 1 to 5. */
export const SLEEP_QUALITY_LABELS = ['Very poor', 'Poor', 'Fair', 'Good', 'Very good'];
