/** The diagonal lines over areas without data. Weather tiles serve both themes, so it is a middle grey. */
export const NO_DATA_HATCH = '#7C8AA066';
