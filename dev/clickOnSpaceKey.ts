/** A phone's keyboard presses any control with Space. react-native-web does so for buttons only. */
export function clickOnSpaceKey(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=switch], [role=radio], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}
