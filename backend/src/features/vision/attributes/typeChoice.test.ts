import type { Rankings } from './classifier';
import { chooseType } from './typeChoice';

const SURE_PANTS: Rankings['labels'] = [
    { value: 'Pants', probability: 0.95 },
    { value: 'Shorts', probability: 0.04 },
    { value: 'Skirt', probability: 0.01 },
];
const subtypes: Rankings['subtypes'] = [
    { value: 'boots', probability: 0.8 },
    { value: 'jeans', probability: 0.19 },
    { value: 'trousers', probability: 0.01 },
];

describe('chooseType', () => {
    it('refines the label with the likeliest of its own subtypes', () => {
        expect(chooseType({ labels: SURE_PANTS, subtypes }, false)).toEqual({
            type: 'jeans',
            typeCandidates: [],
        });
    });

    it('offers three types when no label is likely', () => {
        const labels: Rankings['labels'] = [
            { value: 'Shirt', probability: 0.4 },
            { value: 'Blouse', probability: 0.3 },
            { value: 'Polo', probability: 0.2 },
            { value: 'Dress', probability: 0.1 },
        ];

        expect(chooseType({ labels, subtypes }, false).typeCandidates).toEqual([
            'shirt',
            'blouse',
            'polo',
        ]);
    });

    it('never claims to know the kind of shoe', () => {
        const labels: Rankings['labels'] = [{ value: 'Shoes', probability: 1 }];

        expect(chooseType({ labels, subtypes }, false).typeCandidates).toContain('boots');
    });

    it('offers three types when the mask is doubtful', () => {
        expect(chooseType({ labels: SURE_PANTS, subtypes }, true).typeCandidates).toHaveLength(3);
    });
});
