import type { SeasonNote } from '@lapel/domain/contracts/trips';
import { climateClassSchema } from '@lapel/domain/trips/climate';
import { writeSeasonNote, type SeasonNoteInput } from '@lapel/domain/trips/seasonNote';

export async function getSeasonNote(input: SeasonNoteInput): Promise<SeasonNote> {
    // The world's climate grid is large, so only the instances that serve this function load it.
    const { KoppenLookup } = await import('koppen-climate-lookup');
    const point = KoppenLookup.getInstance().findNearest(input.lat, input.lon);
    const climateClass = climateClassSchema.safeParse(point?.koppenClass).data ?? null;
    return { text: writeSeasonNote(input, climateClass), climateClass };
}
