import { Platform, View, type ViewProps } from 'react-native';

/** Keeps its content drawn, but out of reach of screen readers and, in a browser, of the keyboard. */
export function Offstage({ when, ...view }: ViewProps & { when: boolean }) {
  return <View aria-hidden={when} {...Platform.select({ web: { inert: when } })} {...view} />;
}
