import type {
    CareSymbol,
    Category,
    Fit,
    Material,
    Occasion,
    Pattern,
} from '../garments/attributes';
import type { Colour } from '../garments/colours';
import type { GarmentType } from '../garments/garmentTypes';
import type { StyleTag } from '../profile/profile';
import type { DayPart } from '../requests/outfitRequest';

export type Gender = 'masculine' | 'feminine' | 'neuter';
export type GrammaticalNumber = 'singular' | 'plural';

/** Spelled as in the middle of a sentence. */
type Noun = readonly [text: string, gender: Gender, number: GrammaticalNumber];

/** A noun that states no type: that of a category, or `piece`, which fits any garment. */
export type GeneralNoun = 'top' | 'bottom' | 'outer' | 'shoes' | 'piece';

/** A colour's name, followed by the adjective forms that differ from it. */
export type ColourWord =
    | readonly [name: string]
    | readonly [name: string, germanStem: string]
    | readonly [name: string, feminine: string, masculinePlural: string, femininePlural: string];

export interface LabelLocale {
    typeNouns: Record<GarmentType, Noun>;
    generalNouns: Record<GeneralNoun, Noun>;
    colourWords: Record<Colour, ColourWord>;
    /** As used in a garment's name. They do not inflect. */
    patternPhrases: Record<Exclude<Pattern, 'solid'>, string>;
    /** Plural, as filter and section titles. */
    categories: Record<Category, string>;
    materials: Record<Material, string>;
    patterns: Record<Pattern, string>;
    fits: Record<Fit, string>;
    occasions: Record<Occasion, string>;
    careSymbols: Record<CareSymbol, string>;
    styleTags: Record<StyleTag, string>;
    dayParts: Record<DayPart, string>;
}
