import type { Occasion } from '../../garments/attributes';
import type { StylistInput } from '../inputs';
import { createLayout, type Layout } from '../pieces/layout';
import type { Piece } from '../pieces/piece';
import { type Candidates, findPieces } from './candidates';

/** Outfits that the search should move away from. */
export interface History {
    /** Bans the outfit, and makes its top and bottom pair and each of its pieces cost more. */
    addShown(pieces: readonly Piece[], pieceCost: number): void;
    /** Whether the outfit was dismissed or shown, whatever its accessories. */
    isBanned(layout: Layout): boolean;
    getOutfitCost(layout: Layout): number;
    getPieceCost(piece: Piece): number;
}

/** Finite, so that the search can still rank banned outfits and step out of them. */
const BANNED_COST = 100;
const REPEATED_CORE_COST = 0.6;
const DISMISSED_CORE_COST = 0.2;
const MINOR_REPEAT_COST = 0.06;
const SECONDARY_PIECE_COST_SHARE = 0.15;

/** Here the right outfit matters more than a new one. */
const REPEATABLE_OCCASIONS: readonly (Occasion | null)[] = [
    'interview',
    'wedding',
    'funeral',
    'sport',
    'outdoors',
    'beach',
    'lounge',
];

/** A sum does not depend on order, and identical pieces of a batch give the same key. */
function getOutfitKey({ pieces }: Layout): number {
    let key = 0;
    for (const piece of pieces) {
        key += piece.isAccessory ? 0 : piece.identityHash;
    }
    return key;
}

/** Identifies the dress, or the bottom paired with each top. */
export function listCoreKeys({ dress, bottom, top, knit }: Layout): number[] {
    if (dress !== null || bottom === null) {
        return dress ? [dress.identityHash] : [];
    }
    const keys = top ? [bottom.identityHash + top.identityHash] : [];
    if (knit !== null && knit.type !== 'cardigan') {
        keys.push(bottom.identityHash + knit.identityHash);
    }
    return keys;
}

export function createHistory({ context, request }: StylistInput, candidates: Candidates): History {
    const bannedKeys = new Set<number>();
    const coreCosts = new Map<number, number>();
    const lookCosts = new Map<string, number>();

    function addCores(layout: Layout, cost: number): void {
        for (const key of listCoreKeys(layout)) {
            coreCosts.set(key, Math.max(cost, coreCosts.get(key) ?? 0));
        }
    }

    function addShown(pieces: readonly Piece[], pieceCost: number): void {
        const layout = createLayout(pieces);
        bannedKeys.add(getOutfitKey(layout));
        addCores(layout, REPEATED_CORE_COST);
        for (const { look, prominence, isAccessory, position } of pieces) {
            const isMain = prominence >= 1 && position !== 'blazer';
            const cost = isMain ? prominence * pieceCost : SECONDARY_PIECE_COST_SHARE * pieceCost;
            lookCosts.set(look, (lookCosts.get(look) ?? 0) + (isAccessory ? 0 : cost));
        }
    }

    for (const itemIds of context.dismissedOutfits) {
        const layout = createLayout(findPieces(candidates, itemIds));
        bannedKeys.add(getOutfitKey(layout));
        addCores(layout, DISMISSED_CORE_COST);
    }
    const repeatCost = REPEATABLE_OCCASIONS.includes(request.occasion)
        ? MINOR_REPEAT_COST
        : REPEATED_CORE_COST;
    context.recentOutfits.forEach((itemIds, index) => {
        // Where a pair must repeat, the one worn longest ago is the cheapest.
        const cost = repeatCost * (0.5 + 0.5 / (index + 1));
        addCores(createLayout(findPieces(candidates, itemIds)), cost);
    });

    const isBanned = (layout: Layout): boolean => bannedKeys.has(getOutfitKey(layout));
    return {
        addShown,
        isBanned,
        getPieceCost: (piece) => lookCosts.get(piece.look) ?? 0,
        getOutfitCost(layout) {
            let cost = 0;
            for (const key of listCoreKeys(layout)) {
                cost = Math.max(cost, coreCosts.get(key) ?? 0);
            }
            return layout.pendingClo === null && isBanned(layout) ? cost + BANNED_COST : cost;
        },
    };
}
