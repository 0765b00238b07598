import { buildPiece } from '../../../../dev/testing/factories/stylistFactories';
import { simulateLearning } from '../../../../tools/benchmark/support/stylistLearning';
import { learnTaste } from './learnedTaste';

const pieces = [buildPiece('hoodie', 'red'), buildPiece('jeans', 'black')];

it('halves the suggestions that simulated users dislike within 30 entries', () => {
    const rates = [1, 2].map(simulateLearning);

    const sumRates = (key: 'before' | 'after') =>
        rates.reduce((total, rate) => total + rate[key], 0);
    expect(sumRates('after')).toBeLessThan(sumRates('before') / 2);
});

it('lets wear feedback outweigh a swipe', () => {
    const { traitWeights } = learnTaste([
        { kind: 'swipeLike', tags: [], pieces },
        { kind: 'notMe', tags: [], pieces },
    ]);

    expect(traitWeights.get('hoodie')).toBeLessThan(0);
});

it('takes "too cold" as a matter of warmth, not of taste', () => {
    const { traitWeights, tempShiftC } = learnTaste([{ kind: 'notMe', tags: ['tooCold'], pieces }]);

    expect(tempShiftC).toBeLessThan(0);
    expect(traitWeights.size).toBe(0);
});

it('blames only the colours for "wrong colours"', () => {
    const { traitWeights } = learnTaste([{ kind: 'notMe', tags: ['wrongColours'], pieces }]);

    expect([traitWeights.has('red'), traitWeights.has('hoodie')]).toEqual([true, false]);
});
