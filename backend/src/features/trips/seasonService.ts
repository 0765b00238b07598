import type { SeasonNote } from '@lapel/domain/contracts/trips';
import type { Coordinates } from '@lapel/domain/core/primitives';
import { type ClimateClass, climateClassSchema } from '@lapel/domain/trips/climate';
import { type SeasonNoteInput, writeSeasonNote } from '@lapel/domain/trips/seasonNote';

export async function findClimateClass({ lat, lon }: Coordinates): Promise<ClimateClass> {
    // The world's climate grid is large, so only the instances that serve this function load it.
    const { KoppenLookup } = await import('koppen-climate-lookup');
    const point = KoppenLookup.getInstance().findNearest(lat, lon);
    return climateClassSchema.safeParse(point?.koppenClass).data ?? null;
}

export async function getSeasonNote(input: SeasonNoteInput): Promise<SeasonNote> {
    const climateClass = await findClimateClass(input);
    return { text: writeSeasonNote(input, climateClass), climateClass };
}
