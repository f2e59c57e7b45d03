const latinLetters = 'abcdefghijklmnopqrstuvwxyz';

/** Every string that one deletion, transposition, substitution or insertion makes of `text`. */
export function listTypoVariants(text: string): string[] {
  const characters = [...text];
  const variants = new Set<string>();
  characters.forEach((character, index) => {
    const head = characters.slice(0, index).join('');
    const [next = '', ...rest] = characters.slice(index + 1);
    const tail = rest.join('');
    variants.add(head + next + tail);
    variants.add(head + next + character + tail);
    for (const letter of latinLetters) {
      variants.add(head + letter + next + tail);
      variants.add(head + letter + character + next + tail);
    }
  });
  variants.delete(text);
  return [...variants];
}
