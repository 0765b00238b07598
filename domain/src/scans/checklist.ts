import type { ScanMatch } from '../contracts/scans';
import { type Garment, isInWardrobe } from '../garments/garment';
import { type GarmentGroup, groupBatches } from '../wardrobe/batches';

/** From this confidence a match by photo is ticked for the user. */
export const MIN_PRESELECTED_CONFIDENCE = 0.35;

export type ChecklistSection = 'recognised' | 'possible' | 'added' | 'unchanged';

/** One row of a scan's checklist: a garment, or a whole batch of identical basics. */
export interface ChecklistEntry extends GarmentGroup {
    section: ChecklistSection;
    /** Null for a piece that the user added. */
    match: ScanMatch | null;
    /** The pieces that can become dirty, in the order in which they are taken. */
    markablePieces: Garment[];
    /** How many of `markablePieces` are selected. */
    count: number;
}

/** Shoes, bags and other pieces that are not laundered are never looked for. */
export function isScannable(
    garment: Pick<Garment, 'deletedAt' | 'isDraft' | 'wearsPerWash'>,
): boolean {
    return isInWardrobe(garment) && garment.wearsPerWash !== null;
}

export function isPreselected({ basis, confidence }: ScanMatch): boolean {
    return basis === 'photo' && confidence >= MIN_PRESELECTED_CONFIDENCE;
}

/** Dirty pieces and those in the wash stay as they are. A worn piece is likelier than a clean one. */
export function listMarkablePieces(pieces: readonly Garment[]): Garment[] {
    return (['worn', 'clean'] as const).flatMap((state) =>
        pieces.filter(({ laundryState }) => laundryState === state),
    );
}

function createEntry(
    group: GarmentGroup,
    match: ScanMatch | null,
    chosenCount: number | undefined,
): ChecklistEntry {
    const markablePieces = listMarkablePieces(group.pieces);
    const isRecognised = match !== null && isPreselected(match);
    const matchSection = isRecognised ? 'recognised' : 'possible';
    const openSection = match === null ? 'added' : matchSection;
    return {
        ...group,
        section: markablePieces.length === 0 ? 'unchanged' : openSection,
        match,
        markablePieces,
        count: Math.min(chosenCount ?? (isRecognised ? match.count : 0), markablePieces.length),
    };
}

/**
 * Lists the matches in their order, then the other groups in `chosenCounts`, which holds the user's
 * choices by group id. A match whose garment is not in `wardrobe` is left out.
 */
export function createChecklist(
    wardrobe: readonly Garment[],
    matches: readonly ScanMatch[],
    chosenCounts: ReadonlyMap<string, number>,
): ChecklistEntry[] {
    const groups = groupBatches(wardrobe);
    const matchedEntries = matches.flatMap((match) => {
        const group = groups.find(({ pieces }) => pieces.some(({ id }) => id === match.garmentId));
        return group ? createEntry(group, match, chosenCounts.get(group.id)) : [];
    });
    const addedEntries = groups
        .filter(
            ({ id }) => chosenCounts.has(id) && !matchedEntries.some((entry) => entry.id === id),
        )
        .map((group) => createEntry(group, null, chosenCounts.get(group.id)));
    return [...matchedEntries, ...addedEntries];
}

export function listSelectedPieces(entries: readonly ChecklistEntry[]): Garment[] {
    return entries.flatMap(({ markablePieces, count }) => markablePieces.slice(0, count));
}
