/** Puts off loading a data set until a request needs it, and keeps it. */
export function once<Value extends object>(load: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= load());
}
