import type { Page } from '@eightcount/contract/schemas/common';
import { STYLE_IDS, STYLES, type Style } from '@eightcount/contract/schemas/styles';
import { wholeList } from '../../core/paging';

export function listStyles(): Page<Style> {
  return wholeList(STYLE_IDS.map((id) => ({ id, name: STYLES[id].en, family: STYLES[id].family })));
}
