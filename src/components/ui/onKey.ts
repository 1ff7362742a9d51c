/** View props that report hardware key presses. React Native's types do not list this event yet. */
export function onKey(handle: (key: string) => unknown): object {
  return { onKeyDown: (event: { nativeEvent: { key: string } }) => handle(event.nativeEvent.key) };
}
