import type { PlaceSearch } from '../../queries/places/match';
import { areaNamed } from './regions';
import { spellingOf } from './spelling';

/** Postcodes of which the table holds only the first part. The rest may be half typed. */
const LONG_POSTCODES = {
  US: /^(\d{5})\d{1,4}$/,
  CA: /^([a-z]\d[a-z])\d(?:[a-z]\d?)?$/,
  GB: /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{0,2}$/,
  NL: /^(\d{4})[a-z]{1,2}$/,
};

const SHORTEST_NAME_IN_ADDRESS = 3;

/** What the typed text may mean, the most literal reading first. */
export function* readingsOf(typed: string): Generator<PlaceSearch> {
  const [name = '', ...areas] = typed.split(',').filter((part) => spellingOf(part) !== '');
  const prefix = spellingOf(name);
  if (prefix === '') return;

  for (const area of areas.slice(0, 2)) yield { prefix, within: areaNamed(area.replace(/\d.*/, '')) };
  yield { prefix };

  for (const pattern of Object.values(LONG_POSTCODES)) {
    const firstPart = pattern.exec(prefix)?.[1];
    if (firstPart) yield { prefix: firstPart };
  }

  // The rest are lines of an address: `10115 Berlin`, then `Springfield IL` and `Albany New York`.
  const words = name.split(/\s+/).filter((word) => word !== '' && !/\d/.test(word));
  for (const areaWords of [0, 1, 2]) {
    const cut = Math.max(0, words.length - areaWords);
    const town = spellingOf(words.slice(0, cut).join(' '));
    if (town === prefix || town.length < SHORTEST_NAME_IN_ADDRESS) continue;
    yield { prefix: town, within: areaWords > 0 ? areaNamed(words.slice(cut).join(' ')) : undefined };
  }
}
