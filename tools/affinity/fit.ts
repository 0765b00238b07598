/**
 * Fits the stylist's table of trait affinities.
 * Usage: npx tsx tools/affinity/fit.ts <Polyvore training split>
 */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRandomGenerator } from '@lapel/domain/core/random';
import { GARMENT_TYPES } from '@lapel/domain/garments/garmentTypes';
import { EMPTY_REQUEST } from '@lapel/domain/requests/outfitRequest';
import { createBlankContext } from '@lapel/domain/stylist/context';
import { haveSharedKeyword } from '@lapel/domain/stylist/factors/nameAffinity';
import { listPairs, type Piece } from '@lapel/domain/stylist/pieces/piece';
import { createScorer, type Scorer, sumPenalties } from '@lapel/domain/stylist/scoring/scorer';
import { getSlot } from '@lapel/domain/stylist/slots';

import { roundTo } from '../benchmark/support/timing';
import { createRandomOutfits, listPieces, readPolyvoreOutfits } from '../evaluate/support/polyvore';

const OUTPUT_PATH = join(__dirname, '../../domain/src/stylist/factors/traitAffinities.json');

const RANDOM_OUTFITS_PER_OUTFIT = 4;
const MIN_PAIR_COUNT = 100;
const MAX_PAIR_COUNT = 600;
const EPOCH_COUNT = 120;
const MOMENTUM = 0.9;
const L2_STRENGTH = 15;

interface Parameter {
    name: string;
    weight: number;
    gradient: number;
    curvature: number;
    velocity: number;
    exampleCount: number;
}

interface Example {
    isReal: boolean;
    features: [parameter: Parameter, value: number][];
}

function countTraitPairs(pieces: readonly Piece[]): Map<string, number> {
    const counts = new Map<string, number>();
    listPairs(pieces).forEach(([piece, otherPiece]) => {
        for (const otherTrait of otherPiece.traits) {
            for (const trait of piece.traits) {
                const name = [trait, otherTrait].sort().join(' ');
                counts.set(name, (counts.get(name) ?? 0) + 1);
            }
        }
    });
    return counts;
}

/**
 * Features that are fitted but not kept, so that the table learns only what the rules miss. The
 * data lists one upper garment an outfit: without them, a coat would seem not to go with jeans.
 */
function getControlValues(pieces: readonly Piece[], scorer: Scorer): Map<string, number> {
    const findings = scorer.listFindings(pieces);
    const structure = findings.filter(({ factor, flaw }) => factor === 'layers' && flaw !== null);
    const others = findings.filter(({ factor }) => factor !== 'layers' && factor !== 'affinity');
    return new Map([
        [`size:${pieces.length}`, 1],
        ['keyword', listPairs(pieces).filter((pair) => haveSharedKeyword(...pair)).length],
        ['penalty', 10 * sumPenalties(others)],
        ...structure.map(({ flaw, penalty }): [string, number] => [`${flaw}:${penalty}`, 1]),
    ]);
}

function createExamples(dataPath: string, parameters: Map<string, Parameter>): Example[] {
    const outfits = readPolyvoreOutfits(dataPath);
    const random = createRandomGenerator(7);
    const randomOutfits = Array.from({ length: RANDOM_OUTFITS_PER_OUTFIT }, () =>
        createRandomOutfits(outfits, random),
    ).flat();
    const scorer = createScorer(createBlankContext(0, 0), EMPTY_REQUEST);
    return [...outfits, ...randomOutfits].map(listPieces).map((pieces, index) => {
        const values = new Map([...countTraitPairs(pieces), ...getControlValues(pieces, scorer)]);
        const features = [...values].map(([name, value]): [Parameter, number] => {
            const parameter = parameters.get(name) ?? {
                name,
                weight: 0,
                gradient: 0,
                curvature: 0,
                velocity: 0,
                exampleCount: 0,
            };
            parameter.exampleCount += 1;
            parameters.set(name, parameter);
            return [parameter, value];
        });
        return { isReal: index < outfits.length, features };
    });
}

/** Logistic regression by preconditioned gradient descent with momentum. Other parameters stay at 0. */
function fitParameters(examples: readonly Example[], parameters: readonly Parameter[]): void {
    for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
        for (const parameter of parameters) {
            parameter.gradient = L2_STRENGTH * parameter.weight;
            parameter.curvature = L2_STRENGTH;
        }
        for (const { isReal, features } of examples) {
            const logOdds = features.reduce((sum, [{ weight }, value]) => sum + weight * value, 0);
            const probability = 1 / (1 + Math.exp(-logOdds));
            const importance = isReal ? 1 : 1 / RANDOM_OUTFITS_PER_OUTFIT;
            for (const [parameter, value] of features) {
                parameter.gradient += importance * (probability - Number(isReal)) * value;
                parameter.curvature += (importance * value ** 2 * features.length) / 8;
            }
        }
        for (const parameter of parameters) {
            parameter.velocity =
                MOMENTUM * parameter.velocity - parameter.gradient / parameter.curvature;
            parameter.weight += parameter.velocity;
        }
    }
}

/** The data shows such pairs only without a top, so it says nothing about real outfits. */
function isLayerWithBottom(pairName: string): boolean {
    const types = GARMENT_TYPES.filter((type) => pairName.split(' ').includes(type));
    const slots = types.map((type) => getSlot({ type }));
    return slots.includes('outer') && slots.includes('bottom');
}

function fitTable(dataPath: string): Record<string, Record<string, number>> {
    const parametersByName = new Map<string, Parameter>();
    const examples = createExamples(dataPath, parametersByName);
    const parameters = [...parametersByName.values()].filter(
        ({ name, exampleCount }) => exampleCount >= MIN_PAIR_COUNT && !isLayerWithBottom(name),
    );
    fitParameters(examples, parameters);

    const getImpact = ({ weight, exampleCount }: Parameter): number =>
        weight ** 2 * Math.sqrt(exampleCount);
    const keptPairs = parameters
        .filter(({ name }) => name.includes(' '))
        .sort((first, second) => getImpact(second) - getImpact(first))
        .slice(0, MAX_PAIR_COUNT)
        .sort((first, second) => (first.name < second.name ? -1 : 1));

    const table: Record<string, Record<string, number>> = {};
    for (const { name, weight } of keptPairs) {
        const [trait = '', otherTrait = ''] = name.split(' ');
        (table[trait] ??= {})[otherTrait] = roundTo(weight, 2);
    }
    return table;
}

const [dataPath] = process.argv.slice(2);
if (dataPath === undefined) {
    throw new Error('Usage: npx tsx tools/affinity/fit.ts <Polyvore training split>');
}
writeFileSync(OUTPUT_PATH, JSON.stringify(fitTable(dataPath)));
