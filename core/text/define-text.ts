export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface TextTree {
  [key: string]: string | TextTree;
}

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

interface BilingualText<English> {
  en: English;
  hi: NoInfer<Translation<English>>;
}

/** Makes a key that is missing from either language a type error. */
export function defineText<const English extends TextTree>(
  text: BilingualText<English>,
): BilingualText<English> {
  return text;
}
