import { clampValue } from '../../core/numbers';
import { createLayout, isWearable, type Layout, setPiece } from '../pieces/layout';
import { type Piece, type Position, POSITIONS } from '../pieces/piece';
import type { PenaltyModel } from '../scoring/scorer';
import { createShortlists } from './shortlist';

/** Costs steer the search without changing ratings. They are in the unit of penalties. */
export interface SearchOptions<Item extends Piece> {
    /** In every result. They must be wearable together, each in its own position. */
    lockedPieces?: readonly Item[];
    getPieceCost?(piece: Item): number;
    /** Also called for partial outfits, whose `pendingClo` is not null. */
    getOutfitCost?(layout: Layout): number;
    /** Pieces that `getOutfitCost` rewards, and that pruning must therefore keep. */
    isPreferred?(piece: Item): boolean;
    /** A whole outfit that is refined along with the beam's, so that the result is no worse. */
    startPieces?: Item[];
    /** Narrows the beam, for callers that search many times. The result may be slightly worse. */
    isQuick?: boolean;
}

export interface SearchResult<Item extends Piece> {
    pieces: Item[];
    /** From 0 to 10, not rounded. */
    rating: number;
}

interface Candidate<Item extends Piece> {
    pieces: Item[];
    cost: number;
    /** Equal for outfits that fill the same layers. */
    structure: number;
}

interface Search<Item extends Piece> {
    shortlists: Map<Position, Item[]>;
    lockedPieces: readonly Item[];
    /** Scales the width of the beam. */
    breadth: number;
    /** Returns null where `pieces` cannot be worn. */
    evaluate(pieces: Item[], pendingClo: number | null): Candidate<Item> | null;
}

const LAYER_POSITIONS = ['knit', 'blazer', 'outer'] as const;

/** Accessories first: they are new at that stage, and may change which clothes are best. */
const REFINEMENT_ORDER = [
    ...POSITIONS.slice(POSITIONS.indexOf('head')),
    ...POSITIONS.slice(0, POSITIONS.indexOf('head')),
];

/** What boots, a scarf, a beanie and gloves can add after the layers are chosen. */
const FINISHING_CLO = 0.2;

const BEAM_WIDTH_PER_STRUCTURE = 3;
const BEAM_WIDTH = 12;
const FINALIST_COUNT = 3;
const QUICK_BREADTH = 0.5;
const MAX_BREADTH = 8;
const FULL_SHORTLIST_PIECE_COUNT = 60;
const MAX_REFINEMENT_PASS_COUNT = 4;
const PREFERRED_PIECE_BONUS = 1;

function getStructure({ dress, top, knit, blazer, outer }: Layout): number {
    return (dress ? 1 : 0) + (top ? 2 : 0) + (knit ? 4 : 0) + (blazer ? 8 : 0) + (outer ? 16 : 0);
}

/**
 * Keeps the best few of each structure. A partial outfit without a layer always looks cheaper
 * than one with it, so a plain beam would lose every layered outfit before the cold is counted.
 */
function selectBeam<Item extends Piece>(
    candidates: (Candidate<Item> | null)[],
    widthPerStructure: number,
    width: number,
): Candidate<Item>[] {
    const counts = new Map<number, number>();
    return candidates
        .filter((candidate) => candidate !== null)
        .sort((first, second) => first.cost - second.cost)
        .filter(({ structure }) => {
            const count = counts.get(structure) ?? 0;
            counts.set(structure, count + 1);
            return count < widthPerStructure;
        })
        .slice(0, width);
}

function listCores<Item extends Piece>({ shortlists, lockedPieces }: Search<Item>): Item[][] {
    const tops = [...(shortlists.get('top') ?? []), ...(shortlists.get('knit') ?? [])];
    const separates = (shortlists.get('bottom') ?? []).flatMap((bottom) =>
        tops.map((top) => [bottom, top]),
    );
    const dresses = (shortlists.get('dress') ?? []).map((dress) => [dress]);
    return [...separates, ...dresses].map((core) => lockedPieces.reduce(setPiece, core));
}

function runBeam<Item extends Piece>(search: Search<Item>): Candidate<Item>[] {
    const { shortlists, breadth, evaluate } = search;
    const widthPerStructure = breadth * BEAM_WIDTH_PER_STRUCTURE;
    const width = breadth * BEAM_WIDTH;
    const getPendingClo = (layerIndex: number): number =>
        LAYER_POSITIONS.slice(layerIndex).reduce(
            (sum, position) =>
                sum + Math.max(0, ...(shortlists.get(position) ?? []).map(({ clo }) => clo)),
            FINISHING_CLO,
        );
    const listExtensions = (pieces: Item[], position: Position): Item[][] =>
        pieces.some((piece) => piece.position === position)
            ? []
            : (shortlists.get(position) ?? []).map((piece) => [...pieces, piece]);

    const corePendingClo = getPendingClo(0);
    const cores = listCores(search).map((pieces) => evaluate(pieces, corePendingClo));
    let beam = selectBeam(cores, 2 * widthPerStructure, width);
    LAYER_POSITIONS.forEach((position, index) => {
        const pendingClo = getPendingClo(index + 1);
        const candidates = beam
            .flatMap(({ pieces }) => [pieces, ...listExtensions(pieces, position)])
            .map((pieces) => evaluate(pieces, pendingClo));
        beam = selectBeam(candidates, widthPerStructure, 2 * width);
    });

    const layeredCandidates = beam.map(({ pieces }) => evaluate(pieces, null));
    const candidatesWithShoes = selectBeam(layeredCandidates, widthPerStructure, width).flatMap(
        ({ pieces }) => {
            const extensions = listExtensions(pieces, 'shoes');
            const options = extensions.length > 0 ? extensions : [pieces];
            return selectBeam(
                options.map((option) => evaluate(option, null)),
                1,
                1,
            );
        },
    );
    return selectBeam(candidatesWithShoes, 2 * breadth, Math.ceil(breadth * FINALIST_COUNT));
}

/** Adds, replaces or removes one piece at a time until nothing improves. Accessories enter here. */
function refineCandidate<Item extends Piece>(
    { shortlists, lockedPieces, evaluate }: Search<Item>,
    start: Candidate<Item>,
): Candidate<Item> {
    const openPositions = REFINEMENT_ORDER.filter((position) =>
        lockedPieces.every((piece) => piece.position !== position),
    );
    let best = start;
    let lastImprovedPosition: Position | null = null;
    const tryPieces = (pieces: Item[], position: Position): void => {
        const candidate = evaluate(pieces, null);
        if (candidate !== null && candidate.cost < best.cost) {
            best = candidate;
            lastImprovedPosition = position;
        }
    };
    for (let passIndex = 0; passIndex < MAX_REFINEMENT_PASS_COUNT; passIndex++) {
        for (const position of openPositions) {
            if (passIndex > 0 && (lastImprovedPosition ?? position) === position) {
                return best;
            }
            const current = best.pieces.find((piece) => piece.position === position);
            const others = best.pieces.filter((piece) => piece !== current);
            if (current !== undefined && position !== 'shoes') {
                tryPieces(others, position);
            }
            for (const piece of shortlists.get(position) ?? []) {
                if (piece !== current) {
                    tryPieces([...others, piece], position);
                }
            }
        }
    }
    return best;
}

/** Short lists are cheap to search, so a small wardrobe gets a wider beam in the same time. */
function getBreadth(shortlists: ReadonlyMap<Position, readonly Piece[]>): number {
    const pieceCount = [...shortlists.values()].reduce((sum, { length }) => sum + length, 0);
    const breadth = Math.floor((FULL_SHORTLIST_PIECE_COUNT / pieceCount) ** 3);
    return clampValue(breadth, 1, MAX_BREADTH);
}

/** Returns the pieces of each position that a search with `options` considers. */
export function prunePieces<Item extends Piece>(
    scorer: PenaltyModel,
    pieces: readonly Item[],
    { lockedPieces = [], getPieceCost, isPreferred }: SearchOptions<Item>,
): Map<Position, Item[]> {
    return createShortlists(
        scorer,
        pieces,
        lockedPieces,
        (piece) =>
            (getPieceCost?.(piece) ?? 0) - (isPreferred?.(piece) ? PREFERRED_PIECE_BONUS : 0),
    );
}

/**
 * Returns the outfit from `pieces` with the lowest penalty plus costs, or null where they cover no
 * body. It has shoes whenever `pieces` do. The caller decides which pieces are available.
 */
export function searchOutfit<Item extends Piece>(
    scorer: PenaltyModel,
    pieces: readonly Item[],
    options: SearchOptions<Item> = {},
): SearchResult<Item> | null {
    const { lockedPieces = [], getPieceCost, getOutfitCost, startPieces, isQuick } = options;
    const shortlists = prunePieces(scorer, pieces, options);
    const search: Search<Item> = {
        lockedPieces,
        shortlists,
        breadth: isQuick ? QUICK_BREADTH : getBreadth(shortlists),
        evaluate(outfitPieces, pendingClo) {
            const layout = createLayout(outfitPieces, pendingClo);
            if (!isWearable(layout)) {
                return null;
            }
            let cost = scorer.getPenalty(layout) + (getOutfitCost?.(layout) ?? 0);
            if (getPieceCost) {
                for (const piece of outfitPieces) {
                    cost += getPieceCost(piece);
                }
            }
            return { pieces: outfitPieces, cost, structure: getStructure(layout) };
        },
    };
    const start = startPieces && search.evaluate(startPieces, null);
    const finalists = [...runBeam(search), ...(start ? [start] : [])].map((finalist) =>
        refineCandidate(search, finalist),
    );
    const [best] = selectBeam(finalists, 1, 1);
    return best ? { pieces: best.pieces, rating: scorer.getRating(best.pieces) } : null;
}
