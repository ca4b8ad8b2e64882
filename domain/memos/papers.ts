import type { Scheme } from '@/constants/theme';

/** The ground from top to bottom, and the two colours of what is drawn on it. */
export type PaperColours = readonly [top: string, bottom: string, first: string, second: string];

const paper = <Id extends string>(id: Id, premium: boolean, light: PaperColours, dark: PaperColours) => ({
  id,
  premium,
  colours: { light, dark } satisfies Record<Scheme, PaperColours>,
});

// prettier-ignore
export const PAPERS = [
  paper('plain',     false, ['#FFFFFF', '#FFFFFF', '#E2E8F0', '#E2E8F0'], ['#1A1A1F', '#1A1A1F', '#33333B', '#33333B']),
  paper('cream',     false, ['#FDF6E3', '#FAF0D7', '#EBDDB8', '#EBDDB8'], ['#242018', '#201C15', '#3B3524', '#3B3524']),
  paper('ruled',     false, ['#FFFDF7', '#FFFDF7', '#CFDDF2', '#CFDDF2'], ['#1B1C22', '#1B1C22', '#333849', '#333849']),
  paper('grid',      false, ['#F7FBFF', '#F7FBFF', '#DFEAF7', '#DFEAF7'], ['#161C25', '#161C25', '#222D3C', '#222D3C']),
  paper('dots',      false, ['#F7FBF7', '#F7FBF7', '#C5DFCB', '#C5DFCB'], ['#171E1A', '#171E1A', '#2D3D34', '#2D3D34']),
  paper('blossom',   true,  ['#FFF5F7', '#FFEBF0', '#FDD7E2', '#FCE3B8'], ['#251920', '#2B1A24', '#442636', '#463524']),
  paper('stars',     true,  ['#F3F2FF', '#E9EEFF', '#D9D8FB', '#FBE5A6'], ['#14152E', '#201A3A', '#2F3060', '#403A2A']),
  paper('ferns',     true,  ['#F4FBF2', '#E9F6EA', '#CDE9CF', '#DDEFC6'], ['#141F19', '#12231B', '#1F3B2B', '#29381F']),
  paper('waves',     true,  ['#F1FBFE', '#E2F4FB', '#C6E7F4', '#D3F0EC'], ['#111E27', '#0F2330', '#1A384A', '#163739']),
  paper('confetti',  true,  ['#FFFAF3', '#FFF4EC', '#FFDAC7', '#D3E5FB'], ['#211B1B', '#251C1F', '#472D26', '#26344C']),
  paper('honeycomb', true,  ['#FFFBEB', '#FFF3D1', '#F7E0A0', '#FCECB9'], ['#221C10', '#281F0F', '#3F3315', '#332912']),
] as const;

export type Paper = (typeof PAPERS)[number];
export type PaperId = Paper['id'];

export const PLAIN_PAPER = PAPERS[0];

/** A paper that is unknown, or whose premium access has lapsed, shows as the plain one. */
export const paperFor = (id: string, premium: boolean): Paper =>
  PAPERS.find((each) => each.id === id && (premium || !each.premium)) ?? PLAIN_PAPER;
