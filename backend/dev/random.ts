import { hash } from 'node:crypto';

export interface Random {
  /** From `min`, inclusive, to `max`, exclusive. */
  getNumber(min: number, max: number): number;
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const modulus = 2 ** 31 - 1;

/** The same `seed` gives the same sequence (Park and Miller's generator). */
export function createRandom(seed: string): Random {
  let state = (parseInt(hash('sha1', seed).slice(0, 8), 16) % (modulus - 1)) + 1;
  function getNumber(min: number, max: number): number {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  }
  const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max));
  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length)] as Item,
  };
}
