/** The English strings' keys, with each plural in the forms that a language has for counts. */
type Translation<English, Form extends string> = {
  [
    Key in keyof English as Key extends `${string}_one`
      ? never
      : Key extends `${infer Stem}_other`
        ? `${Stem}_${Form}`
        : Key
  ]: English[Key] extends string ? string : Translation<English[Key], Form>;
};

export type French<English> = Translation<English, 'one' | 'other'>;
export type Hebrew<English> = Translation<English, 'one' | 'two' | 'other'>;
export type Russian<English> = Translation<English, 'one' | 'few' | 'many'>;
