import { COLOUR_FAMILIES } from '../../garments/colours';
import type { FeedbackKind, FeedbackTag } from '../../outfits/feedback';
import type { StylistContext } from '../context';
import { listTraits, type Trait } from '../pieces/piece';

type FeedbackEntry = StylistContext['feedback'][number];

export interface LearnedTaste {
    /** Log-odds that the user likes an outfit with the trait. Unseen traits are absent. */
    traitWeights: ReadonlyMap<Trait, number>;
    /** Negative for a user who is often too cold. */
    tempShiftC: number;
    /** In steps of the profile's dressiness. */
    dressinessShift: number;
}

interface Example {
    parameters: { weight: number }[];
    liking: number;
    importance: number;
}

/** Wearing an outfit says more than swiping a picture of one. */
const VERDICTS: Record<FeedbackKind, { liking: number; importance: number }> = {
    loved: { liking: 1, importance: 2 },
    fine: { liking: 0.65, importance: 0.5 },
    notMe: { liking: 0, importance: 2 },
    swipeLike: { liking: 1, importance: 1 },
    swipeDislike: { liking: 0, importance: 1 },
};

/** These blame the day's conditions, not the pieces. */
const CONDITION_TAGS: readonly FeedbackTag[] = ['tooCold', 'tooWarm', 'tooFormal', 'tooCasual'];
const COLOUR_TRAITS: readonly Trait[] = [...COLOUR_FAMILIES, 'neutral', 'vivid'];

const HALF_LIFE_ENTRY_COUNT = 100;
const EPOCH_COUNT = 12;
const LEARNING_RATE = 0.12;
const WEIGHT_DECAY = 0.06;
const MAX_TEMP_SHIFT_C = 5;
const MAX_DRESSINESS_SHIFT = 2;

function getRecency(entryIndex: number): number {
    return 0.5 ** (entryIndex / HALF_LIFE_ENTRY_COUNT);
}

function listJudgedTraits({ kind, tags, pieces }: FeedbackEntry): Trait[] {
    const isAboutConditions = tags.length > 0 && tags.every((tag) => CONDITION_TAGS.includes(tag));
    if (isAboutConditions && kind !== 'loved') {
        return [];
    }
    const traitSet = new Set<Trait>();
    for (const piece of pieces) {
        listTraits(piece).forEach((trait) => traitSet.add(trait));
    }
    const traits = [...traitSet];
    return tags.includes('wrongColours')
        ? traits.filter((trait) => COLOUR_TRAITS.includes(trait))
        : traits;
}

/** Logistic regression, which separates the effects of traits that occur together. */
function fitTraitWeights(feedback: readonly FeedbackEntry[]): Map<Trait, number> {
    const parametersByTrait = new Map<Trait, { weight: number }>();
    const examples = feedback.map((entry, index): Example => {
        const parameters = listJudgedTraits(entry).map((trait) => {
            const parameter = parametersByTrait.get(trait) ?? { weight: 0 };
            parametersByTrait.set(trait, parameter);
            return parameter;
        });
        const { liking, importance } = VERDICTS[entry.kind];
        return { parameters, liking, importance: importance * getRecency(index) };
    });
    const oldestFirst = examples.filter(({ parameters }) => parameters.length > 0).reverse();

    for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
        for (const { parameters, liking, importance } of oldestFirst) {
            const logOdds = parameters.reduce((sum, { weight }) => sum + weight, 0);
            const step = LEARNING_RATE * importance * (liking - 1 / (1 + Math.exp(-logOdds)));
            for (const parameter of parameters) {
                parameter.weight += step;
            }
        }
        for (const parameter of parametersByTrait.values()) {
            parameter.weight *= 1 - WEIGHT_DECAY;
        }
    }
    return new Map([...parametersByTrait].map(([trait, { weight }]) => [trait, weight]));
}

/** Returns a value between -1 and 1 that is positive where `risingTag` prevails. */
function getTagBalance(
    feedback: readonly FeedbackEntry[],
    risingTag: FeedbackTag,
    fallingTag: FeedbackTag,
): number {
    const balance = feedback.reduce(
        (sum, { tags }, index) =>
            sum +
            getRecency(index) *
                (Number(tags.includes(risingTag)) - Number(tags.includes(fallingTag))),
        0,
    );
    return Math.tanh(balance / 4);
}

export function learnTaste(feedback: readonly FeedbackEntry[]): LearnedTaste {
    return {
        traitWeights: fitTraitWeights(feedback),
        tempShiftC: MAX_TEMP_SHIFT_C * getTagBalance(feedback, 'tooWarm', 'tooCold'),
        dressinessShift: MAX_DRESSINESS_SHIFT * getTagBalance(feedback, 'tooCasual', 'tooFormal'),
    };
}
