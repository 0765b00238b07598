import { createRandomGenerator, pickRandom, type RandomGenerator } from '../core/random';
import type { Fit, Material, Pattern } from '../garments/attributes';
import type { Colour } from '../garments/colours';
import { createGarment } from '../garments/garment';
import { type GarmentType, getTypeDefaults } from '../garments/garmentTypes';
import { type FeedbackPiece, toFeedbackPiece } from '../outfits/feedback';
import { EMPTY_REQUEST } from '../requests/outfitRequest';
import { createBlankContext } from './context';
import { preparePieces } from './pieces/piece';
import { createScorer } from './scoring/scorer';

export interface SwipeCardOptions {
    seed: number;
    count: number;
}

type Detail = Partial<{ pattern: Pattern; fit: Fit; material: Material }>;
type PieceRecipe = readonly [type: GarmentType, colours: readonly Colour[], detail?: Detail];
type Recipe = readonly PieceRecipe[];

const DARK: Colour[] = ['black', 'navy', 'charcoal'];
const LIGHT: Colour[] = ['white', 'cream', 'lightBlue'];
const EARTHY: Colour[] = ['olive', 'rust', 'camel', 'mustard', 'burgundy', 'forest'];
const PASTEL: Colour[] = ['blush', 'sage', 'lilac', 'lightBlue'];
const BRIGHT: Colour[] = ['red', 'yellow', 'green', 'blue', 'pink', 'orange', 'purple'];
const SAND: Colour[] = ['beige', 'khaki', 'cream'];
const DENIM: Colour[] = ['denim', 'lightBlue', 'navy'];
const BROWN: Colour[] = ['brown', 'tan'];

// prettier-ignore
const UNISEX_RECIPES: Recipe[] = [
    [['blazer', DARK], ['shirt', LIGHT], ['trousers', ['charcoal', 'grey']], ['loafers', BROWN]],
    [['tShirt', BRIGHT], ['jeans', DENIM], ['sneakers', ['white']]],
    [['coat', ['camel', 'grey']], ['turtleneck', DARK, { fit: 'slim' }], ['trousers', DARK], ['boots', ['black']]],
    [['hoodie', [...PASTEL, 'grey'], { fit: 'oversized' }], ['joggers', DARK], ['sneakers', ['white']]],
    [['jacket', ['black'], { material: 'leather' }], ['tShirt', ['white'], { pattern: 'graphic' }], ['jeans', ['black'], { fit: 'slim' }], ['boots', ['black']]],
    [['trenchCoat', ['beige']], ['longSleeve', ['white'], { pattern: 'striped' }], ['jeans', DENIM], ['loafers', BROWN]],
    [['shirt', PASTEL, { material: 'linen', fit: 'relaxed' }], ['shorts', SAND], ['sandals', BROWN]],
    [['sweater', EARTHY, { fit: 'relaxed' }], ['jeans', DENIM], ['boots', BROWN]],
    [['gilet', ['olive', 'navy']], ['shirt', ['red', 'forest'], { pattern: 'checked' }], ['jeans', DENIM], ['boots', BROWN]],
    [['sweater', BRIGHT], ['chinos', [...SAND, 'navy']], ['sneakers', ['white']]],
];
// prettier-ignore
const MENSWEAR_RECIPES: Recipe[] = [
    [['polo', [...EARTHY, 'navy']], ['chinos', SAND], ['loafers', BROWN]],
    [['blazer', ['navy']], ['shirt', LIGHT], ['trousers', ['navy']], ['dressShoes', ['brown']], ['tie', ['burgundy', 'forest']]],
    [['shirt', ['navy', 'teal'], { pattern: 'floral' }], ['chinos', SAND], ['sneakers', ['white']]],
    [['pufferJacket', BRIGHT], ['sweatshirt', ['grey', 'black']], ['jeans', DENIM], ['sneakers', ['white']]],
];
// prettier-ignore
const WOMENSWEAR_RECIPES: Recipe[] = [
    [['jacket', ['denim'], { material: 'denim' }], ['dress', [...PASTEL, 'red'], { pattern: 'floral' }], ['sandals', BROWN]],
    [['blouse', LIGHT, { material: 'silk' }], ['skirt', EARTHY], ['heels', ['black', 'beige']]],
    [['dress', [...BRIGHT, 'black'], { fit: 'slim' }], ['heels', ['black']], ['bag', ['black']]],
    [['cardigan', PASTEL], ['camisole', ['cream']], ['skirt', DARK, { pattern: 'dotted' }], ['flats', ['black', 'beige']]],
];

const RECIPES = [...UNISEX_RECIPES, ...MENSWEAR_RECIPES, ...WOMENSWEAR_RECIPES];

/** Each card is the best of this many colourings of its recipe. */
const ATTEMPT_COUNT = 3;

function createPiece([type, colours, detail]: PieceRecipe, random: RandomGenerator): FeedbackPiece {
    const colour = pickRandom(colours, random);
    const printColour = [...LIGHT, ...PASTEL].includes(colour) ? 'navy' : 'cream';
    return {
        type,
        colours: detail?.pattern ? [colour, printColour] : [colour],
        pattern: detail?.pattern ?? 'solid',
        fit: detail?.fit ?? null,
        material: detail?.material ?? null,
        formality: getTypeDefaults(type).formality,
    };
}

/** Returns wearable outfits in varied styles. No recipe repeats before all have been used. */
export function createSwipeCards({ seed, count }: SwipeCardOptions): FeedbackPiece[][] {
    const random = createRandomGenerator(seed);
    const scorer = createScorer(createBlankContext(0, seed), EMPTY_REQUEST);
    const createCard = (recipe: Recipe): { card: FeedbackPiece[]; rating: number } => {
        const garments = recipe.map((pieceRecipe, index) =>
            createGarment({
                id: `${index}`,
                createdAt: 0,
                name: '',
                ...createPiece(pieceRecipe, random),
            }),
        );
        return {
            card: garments.map(toFeedbackPiece),
            rating: scorer.getRating(preparePieces(garments)),
        };
    };

    let unusedRecipes: Recipe[] = [];
    return Array.from({ length: count }, () => {
        const recipes = unusedRecipes.length > 0 ? unusedRecipes : RECIPES;
        const recipe = pickRandom(recipes, random);
        unusedRecipes = recipes.filter((other) => other !== recipe);
        return Array.from({ length: ATTEMPT_COUNT }, () => createCard(recipe)).reduce(
            (best, attempt) => (attempt.rating > best.rating ? attempt : best),
        ).card;
    });
}
