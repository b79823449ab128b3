/** The keys of a Portuguese namespace with any text, so that a missing English key fails to compile. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
