/** The keys of an English section with any text: a missing or extra key fails the type check. */
export type Translation<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Translation<Section[Key]>;
};
