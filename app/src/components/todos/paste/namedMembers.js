import { EVERYONE } from '../../../../../core/schemas/todo.js';
import { comparable } from '../../../../../core/text.js';

const ALL = /^(everyone|everybody|all|team|모두|전원|전체|다 ?같이|alle|todos|tous)$/;
const SEVERAL = /[,;/&+·]| (and|und|y|et) /;

const plain = (name) => comparable(name).replace(/^@| ?[님씨]$/g, '');
const isPartOf = (part, whole) =>
  ` ${whole} `.includes(` ${part} `) || (/^[가-힣]{2}$/.test(part) && whole.slice(1) === part);

/** The ids of those whom a cell can mean: by their whole name, or else by a part of it. */
export function membersNamed(cell, members) {
  const name = plain(cell);
  if (!name) return [];
  const idsWhere = (fits) =>
    members.filter(({ displayName }) => fits(plain(displayName))).map(({ id }) => id);
  const exact = idsWhere((own) => own === name);
  if (exact.length > 0) return exact;
  if (ALL.test(name)) return [EVERYONE];
  if (SEVERAL.test(name)) return [];
  // "Ana Kim" is the member Ana; "Ana writes the intro" is no name.
  const isFullName = (own) =>
    name.split(' ').length <= 2 && (name.startsWith(`${own} `) || name.slice(1) === own);
  return idsWhere((own) => isPartOf(name, own) || isFullName(own));
}
