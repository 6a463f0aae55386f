const ABOUT_THE_WEATHER =
  /^((weather|forecast) +)+((in|for|at) +)?|( +(weather|forecast))+( +(today|tomorrow|now))?[?.!]*$/gi;

/** People type "Denver weather" as they would into a search engine. */
export const searchTextOf = (typed: string): string => typed.trim().replace(ABOUT_THE_WEATHER, '');
