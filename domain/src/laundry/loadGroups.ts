import { CARE_SYMBOL_GROUPS, type CareSymbol, type Material } from '../garments/attributes';
import { type Colour, getColourFamily, getColourLab } from '../garments/colours';
import type { Garment } from '../garments/garment';

/** In the order in which the Laundry screen lists them. */
const LOAD_KINDS = [
    'lights',
    'darks',
    'colours',
    'wool',
    'delicates',
    'dryClean',
    'wipeClean',
] as const;
type LoadKind = (typeof LOAD_KINDS)[number];

type Shade = Extract<LoadKind, 'lights' | 'darks' | 'colours'>;
type WashProgramme = 'handWash' | 'wash30' | 'wash40' | 'wash60';

const PROGRAMMES_BY_GENTLENESS: readonly WashProgramme[] = [
    'handWash',
    'wash30',
    'wash40',
    'wash60',
];
const WOOL_MATERIALS: readonly (Material | null)[] = ['wool', 'cashmere'];
const DELICATE_MATERIALS: readonly (Material | null)[] = ['silk', 'velvet'];
const UNWASHABLE_MATERIALS: readonly (Material | null)[] = ['leather', 'suede', 'rubber', 'metal'];

/** CIELAB bounds: a light piece is pale and nearly neutral, so its dye cannot stain. */
const MIN_LIGHT_LIGHTNESS = 70;
const MAX_LIGHT_CHROMA = 28;
const MAX_DARK_LIGHTNESS = 46;
const MAX_DARK_CHROMA = 40;

function getColourShade(colour: Colour): Shade {
    const [lightness, a, b] = getColourLab(colour);
    const chroma = Math.hypot(a, b);
    if (lightness >= MIN_LIGHT_LIGHTNESS && chroma <= MAX_LIGHT_CHROMA) {
        return 'lights';
    }
    const isDark = lightness <= MAX_DARK_LIGHTNESS && chroma <= MAX_DARK_CHROMA;
    return isDark || colour === 'grey' ? 'darks' : 'colours';
}

/** A piece with several shades, or with no known colour, goes with the colours. */
function getShade({ colours }: Garment): Shade {
    const [shade = 'colours', ...otherShades] = colours.map(getColourShade);
    return otherShades.every((other) => other === shade) ? shade : 'colours';
}

function getWashSymbol({ care }: Garment): CareSymbol | undefined {
    return CARE_SYMBOL_GROUPS.wash.find((symbol) => care.includes(symbol));
}

/** The care label decides first, then the material, then the colour. */
export function getLoadKind(garment: Garment): LoadKind {
    const symbol = getWashSymbol(garment);
    if (symbol === 'dryCleanOnly') {
        return 'dryClean';
    }
    if (symbol === 'wipeClean' || (!symbol && UNWASHABLE_MATERIALS.includes(garment.material))) {
        return 'wipeClean';
    }
    if (WOOL_MATERIALS.includes(garment.material)) {
        return 'wool';
    }
    if (symbol === 'handWash' || DELICATE_MATERIALS.includes(garment.material)) {
        return 'delicates';
    }
    return getShade(garment);
}

/** The gentlest programme on the pieces' labels, or null where no label names one. */
export function getWashProgramme(garments: readonly Garment[]): WashProgramme | null {
    const symbols = new Set(garments.map(getWashSymbol));
    return PROGRAMMES_BY_GENTLENESS.find((programme) => symbols.has(programme)) ?? null;
}

interface LoadGroup {
    kind: LoadKind;
    garments: Garment[];
}

/** Splits `garments` into loads that are safe to wash together. */
export function groupLoads(garments: readonly Garment[]): LoadGroup[] {
    const kinds = garments.map(getLoadKind);
    return LOAD_KINDS.map((kind) => ({
        kind,
        garments: garments.filter((_, index) => kinds[index] === kind),
    })).filter((group) => group.garments.length > 0);
}

export function getLoadName(garments: readonly Garment[]): LoadKind | 'mixed' {
    const [group, ...otherGroups] = groupLoads(garments);
    return group !== undefined && otherGroups.length === 0 ? group.kind : 'mixed';
}

export interface LoadWarning {
    kind: 'dryClean' | 'wipeClean' | 'wool' | 'delicates' | 'redDye' | 'darkDye';
    /** The pieces to leave out. */
    garments: Garment[];
}

function isRed({ colours }: Garment): boolean {
    return colours.some((colour) => getColourFamily(colour) === 'red');
}

/** Lists what could be damaged if `garments` are washed together, the worst risk first. */
export function listLoadWarnings(garments: readonly Garment[]): LoadWarning[] {
    const listKind = (kind: LoadKind): Garment[] =>
        garments.filter((garment) => getLoadKind(garment) === kind);
    const hasRegularPiece = garments.some((garment) => getLoadKind(garment) === getShade(garment));
    const dyedPieces = garments.some((garment) => getShade(garment) === 'lights')
        ? garments.filter((garment) => getShade(garment) !== 'lights')
        : [];
    const warnings: LoadWarning[] = [
        { kind: 'dryClean', garments: listKind('dryClean') },
        { kind: 'wipeClean', garments: listKind('wipeClean') },
        { kind: 'wool', garments: hasRegularPiece ? listKind('wool') : [] },
        { kind: 'delicates', garments: hasRegularPiece ? listKind('delicates') : [] },
        { kind: 'redDye', garments: dyedPieces.filter(isRed) },
        { kind: 'darkDye', garments: dyedPieces.filter((garment) => !isRed(garment)) },
    ];
    return warnings.filter((warning) => warning.garments.length > 0);
}
