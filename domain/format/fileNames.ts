/** Joins the words of `name` with hyphens, dropping punctuation that file systems reject. */
export function toFileBaseName(name: string): string {
  return name.match(/[\w\u00C0-\uFFFF]+/g)?.join('-') ?? 'field';
}
