import type { GarmentType } from '@lapel/domain/garments/garmentTypes';

import type { Rankings, Scored } from './classifier';
import { type Label, LABEL_TYPES, listLabelTypes } from './typeLabels';

interface TypeChoice {
    type: GarmentType;
    /** Three types, starting with `type`, where the classifier is not sure. Else empty. */
    typeCandidates: GarmentType[];
}

/** Chosen on the holdout contributors; see the model card. */
const MIN_SURE_PROBABILITY = 0.6;
/** Their subtypes have a few dozen training photos each, so the user always confirms them. */
const UNSURE_LABELS: Label[] = ['Shoes', 'Outwear'];

/** Divides a label's probability among its types, the likeliest first. */
function scoreTypes(label: Scored<Label>, subtypes: Rankings['subtypes']): Scored<GarmentType>[] {
    const members = subtypes.filter(({ value }) => listLabelTypes(label.value).includes(value));
    const total = members.reduce((sum, member) => sum + member.probability, 0);
    if (total === 0) {
        return [{ value: LABEL_TYPES[label.value][0], probability: label.probability }];
    }
    return members.map(({ value, probability }) => ({
        value,
        probability: (label.probability * probability) / total,
    }));
}

/** Returns the likeliest type within the likeliest label. */
export function chooseType(
    { labels, subtypes }: Pick<Rankings, 'labels' | 'subtypes'>,
    isMaskDoubtful: boolean,
): TypeChoice {
    const [best, ...others] = labels.flatMap((label) => scoreTypes(label, subtypes));
    if (!best) {
        throw new Error('Expected at least one label');
    }
    const isSure =
        best.probability >= MIN_SURE_PROBABILITY && !UNSURE_LABELS.includes(labels[0].value);
    if (isSure && !isMaskDoubtful) {
        return { type: best.value, typeCandidates: [] };
    }
    const alternatives = others.sort((a, b) => b.probability - a.probability).slice(0, 2);
    return { type: best.value, typeCandidates: [best, ...alternatives].map(({ value }) => value) };
}
