import type { Category, Material, Pattern } from '../../garments/attributes';
import type { Colour } from '../../garments/colours';
import type { Garment } from '../../garments/garment';
import type { GarmentType } from '../../garments/garmentTypes';
import {
    findAdjacentIndex,
    hasMarker,
    isFunctionWord,
    isGarmentTerm,
    type Term,
} from '../matching/term';
import { isCorrected } from './candidates';
import { isDirectlyNegated, isInNegationScope, isRejected } from './negation';

/** A noun phrase about clothes: "my green linen shirt", "heels", "black". */
export interface Mention {
    startIndex: number;
    endIndex: number;
    type?: GarmentType;
    companionTypes?: readonly GarmentType[];
    /** Set where there is no type. */
    category?: Category;
    colours: Colour[];
    material?: Material;
    pattern?: Pattern;
    namedGarments?: readonly Garment[];
    hasDeterminer: boolean;
    isPossessed: boolean;
    isNegated: boolean;
}

const MAX_ELLIPSIS_DISTANCE = 5;

/** Whether the mention narrows its type down to some of its pieces. */
export function isQualified({ colours, material, pattern, namedGarments }: Mention): boolean {
    return colours.length > 0 || (material ?? pattern ?? namedGarments) !== undefined;
}

/** Whether `term`, which follows `mention` after the terms in `gap`, describes the same piece. */
function isSamePiece(
    mention: Mention,
    term: Term,
    gap: Term[],
    isAdjectiveFirst: boolean,
): boolean {
    if (term.type !== undefined) {
        const isAdjacent = gap.every((gapTerm) => !gapTerm.isKnown) && gap.length <= 1;
        return mention.type === undefined && isAdjacent;
    }
    if (term.colour !== undefined && mention.colours.length > 0) {
        const isOpen = mention.type === undefined || !isAdjectiveFirst;
        return isOpen && gap.length === 1 && hasMarker(gap[0], 'and', 'or');
    }
    if (mention.type !== undefined && isAdjectiveFirst) {
        // "a dress in red", "Hemd aus Leinen"
        return gap.length === 1 && ['in', 'aus'].includes(gap[0]?.text ?? '');
    }
    return gap.length <= 2 && gap.every((gapTerm) => !gapTerm.isKnown || isFunctionWord(gapTerm));
}

function createMention(terms: readonly Term[], index: number): Mention {
    const isModifier = (term: Term): boolean => !term.isKnown || isFunctionWord(term);
    const modifiers = terms
        .slice(findAdjacentIndex(terms, index, -1, isModifier) + 1, index)
        .slice(-3);
    return {
        startIndex: index,
        endIndex: index,
        colours: [],
        hasDeterminer: modifiers.some((term) => hasMarker(term, 'determiner', 'possessive')),
        isPossessed: modifiers.some((term) => hasMarker(term, 'possessive')),
        isNegated: false,
    };
}

function groupTerms(terms: readonly Term[], isAdjectiveFirst: boolean): Mention[] {
    const mentions: Mention[] = [];
    terms.forEach((term, index) => {
        if (!isGarmentTerm(term)) {
            return;
        }
        let mention = mentions[mentions.length - 1];
        const gap = terms.slice((mention?.endIndex ?? index) + 1, index);
        if (mention === undefined || !isSamePiece(mention, term, gap, isAdjectiveFirst)) {
            mention = createMention(terms, index);
            mentions.push(mention);
        }
        mention.endIndex = index;
        mention.type ??= term.type;
        mention.companionTypes ??= term.companionTypes;
        mention.material ??= term.material;
        mention.pattern ??= term.pattern;
        mention.namedGarments ??= term.namedGarments;
        mention.colours.push(...(term.colour ? [term.colour] : []));
    });
    return mentions;
}

/** Whether `mentions[index]` continues the list of the one before it, and so shares its polarity. */
function isListContinued(
    terms: readonly Term[],
    mentions: readonly Mention[],
    index: number,
): boolean {
    const [previous, mention] = [mentions[index - 1], mentions[index]];
    if (previous === undefined || mention === undefined) {
        return false;
    }
    const connectors = terms
        .slice(previous.endIndex + 1, mention.startIndex)
        .filter((term) => !isFunctionWord(term));
    if (connectors.some((term) => !hasMarker(term, 'and', 'or', 'comma'))) {
        return false;
    }
    if (connectors.some((term) => hasMarker(term, 'or'))) {
        return true;
    }
    // "no heels and a dress", "no heels and jeans are fine"
    const isNewStatement =
        (mention.hasDeterminer && !previous.hasDeterminer) ||
        (mention.type !== undefined && isQualified(mention) && !isQualified(previous)) ||
        hasMarker(terms[mention.endIndex + 1], 'acceptance');
    if (isNewStatement) {
        return false;
    }
    if (connectors.length === 1 && hasMarker(connectors[0], 'and')) {
        return true;
    }
    // A comma or a pause continues a list only if the list ends as one: "no jeans, shorts or boots".
    if (previous.type === undefined && mention.type === undefined && mention.colours.length > 1) {
        return true;
    }
    const next = mentions[index + 1];
    const isJoinedByAnd = terms
        .slice(mention.endIndex, next?.startIndex)
        .some((term) => hasMarker(term, 'and'));
    return !isJoinedByAnd && isListContinued(terms, mentions, index + 1);
}

function applyNegations(terms: readonly Term[], mentions: readonly Mention[]): void {
    let list: Mention[] = [];
    mentions.forEach((mention, index) => {
        list.push(mention);
        if (isListContinued(terms, mentions, index + 1)) {
            return;
        }
        const isListRejected = isRejected(terms, mention.endIndex);
        // "jeans or not jeans": a negation inside a list holds from there on.
        let isNegated = isListRejected;
        for (const member of list) {
            isNegated ||= isInNegationScope(terms, member.startIndex);
            member.isNegated = isNegated;
        }
        list = [];
    });
}

/** Drops what the speaker took back, and completes "not the red dress, the blue one". */
function applyCorrections(terms: readonly Term[], mentions: readonly Mention[]): Mention[] {
    return mentions.filter((mention, index) => {
        const next = mentions[index + 1];
        if (next === undefined) {
            return true;
        }
        const isReplaced =
            mention.isNegated === next.isNegated &&
            isCorrected(terms, mention.endIndex, next.startIndex);
        const isContrasted =
            mention.isNegated &&
            !next.isNegated &&
            next.hasDeterminer &&
            next.startIndex - mention.endIndex <= MAX_ELLIPSIS_DISTANCE;
        if ((isReplaced || isContrasted) && mention.colours.length > 0) {
            next.type ??= mention.type;
        }
        return !isReplaced || (mention.type === undefined) !== (next.type === undefined);
    });
}

/** "Flat shoes" rules out heels, whatever list it is in, and "no flat shoes" rules out flats. */
function applyExclusion(terms: readonly Term[], mention: Mention): Mention {
    const { startIndex, endIndex } = mention;
    if (!terms.slice(startIndex, endIndex + 1).some((term) => term.isExclusion)) {
        return mention;
    }
    const type = isDirectlyNegated(terms, startIndex) ? 'flats' : mention.type;
    return { ...createMention(terms, startIndex), type, isNegated: true };
}

/** Returns the category of the noun that the mention's adjectives describe: "chaussures en cuir". */
function findCategory(
    terms: readonly Term[],
    { type, startIndex, endIndex }: Mention,
    isAdjectiveFirst: boolean,
): Category | undefined {
    const neighbours = isAdjectiveFirst
        ? terms.slice(endIndex + 1, endIndex + 2)
        : terms.slice(Math.max(0, startIndex - 2), startIndex);
    return type === undefined ? neighbours.find((term) => term.category)?.category : undefined;
}

export function findMentions(terms: readonly Term[], isAdjectiveFirst: boolean): Mention[] {
    const mentions = groupTerms(terms, isAdjectiveFirst);
    applyNegations(terms, mentions);
    return applyCorrections(terms, mentions).map((mention) => ({
        ...applyExclusion(terms, mention),
        category: findCategory(terms, mention, isAdjectiveFirst),
    }));
}
