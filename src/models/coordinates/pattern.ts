/** A template tag that builds a regular expression from smaller ones. */
export function pattern(flags: string) {
  return (template: TemplateStringsArray, ...parts: RegExp[]): RegExp =>
    new RegExp(String.raw(template, ...parts.map(({ source }) => `(?:${source})`)), flags);
}
