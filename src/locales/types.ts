type ExtraPluralKey<
  Key,
  Form extends string,
> = Key extends `${infer Base}_other` ? `${Base}_${Form}` : never;

/** The keys of an English section, plus the plural forms that English lacks. */
export type Translation<Section, ExtraForm extends string = never> = {
  [Key in keyof Section]: Section[Key] extends string
    ? string
    : Translation<Section[Key], ExtraForm>;
} & Record<ExtraPluralKey<keyof Section, ExtraForm>, string>;

export type PolishTranslation<Section> = Translation<Section, 'few' | 'many'>;
