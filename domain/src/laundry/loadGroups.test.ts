import { buildGarment } from '../../../dev/testing/factories/coreFactories';
import type { Garment } from '../garments/garment';
import {
    getLoadKind,
    getLoadName,
    getWashProgramme,
    groupLoads,
    listLoadWarnings,
} from './loadGroups';

const whiteShirt = buildGarment({ colours: ['white'], care: ['wash60'] });
const blackShirt = buildGarment({ colours: ['black'], care: ['wash30'] });
const redShirt = buildGarment({ colours: ['red'] });
const creamKnit = buildGarment({ colours: ['cream'], material: 'wool' });
const silkBlouse = buildGarment({ colours: ['white'], material: 'silk' });
const blazer = buildGarment({ colours: ['white'], material: 'wool', care: ['dryCleanOnly'] });

describe('load kinds', () => {
    it.each<[Partial<Garment>, string]>([
        [{ colours: ['lightBlue', 'white'] }, 'lights'],
        [{ colours: ['beige'] }, 'lights'],
        [{ colours: ['navy'] }, 'darks'],
        [{ colours: ['denim'] }, 'darks'],
        [{ colours: ['grey'] }, 'darks'],
        [{ colours: ['red'] }, 'colours'],
        [{ colours: ['yellow'] }, 'colours'],
        [{ colours: ['black', 'white'] }, 'colours'],
        [{ colours: [] }, 'colours'],
        [{ material: 'cashmere' }, 'wool'],
        [{ care: ['handWash'] }, 'delicates'],
        [{ material: 'wool', care: ['dryCleanOnly'] }, 'dryClean'],
        [{ material: 'suede' }, 'wipeClean'],
        [{ material: 'leather', care: ['wash30'] }, 'lights'],
    ])('puts %j with the %s', (fields, expectedKind) => {
        expect(getLoadKind(buildGarment(fields))).toBe(expectedKind);
    });

    it('groups pieces into loads in a fixed order', () => {
        expect(groupLoads([creamKnit, blackShirt, whiteShirt])).toEqual([
            { kind: 'lights', garments: [whiteShirt] },
            { kind: 'darks', garments: [blackShirt] },
            { kind: 'wool', garments: [creamKnit] },
        ]);
    });

    it('names a load of several kinds as mixed', () => {
        expect(getLoadName([whiteShirt, blackShirt])).toBe('mixed');
    });
});

describe('wash programme', () => {
    it('is the gentlest one on the labels', () => {
        expect(getWashProgramme([whiteShirt, blackShirt, redShirt])).toBe('wash30');
    });

    it('is not guessed where no piece has a label', () => {
        expect(getWashProgramme([redShirt])).toBeNull();
    });
});

describe('load warnings', () => {
    it.each([
        ['redDye', [whiteShirt, redShirt], redShirt],
        ['darkDye', [whiteShirt, blackShirt], blackShirt],
        ['wool', [whiteShirt, creamKnit], creamKnit],
        ['delicates', [whiteShirt, silkBlouse], silkBlouse],
        ['dryClean', [blazer], blazer],
    ])('names the piece behind a %s risk', (kind, selection, garment) => {
        expect(listLoadWarnings(selection)).toEqual([{ kind, garments: [garment] }]);
    });

    it('treats a white piece with red stripes as a risk to plain whites', () => {
        const stripedShirt = buildGarment({ colours: ['white', 'red'] });
        expect(listLoadWarnings([whiteShirt, stripedShirt])[0]?.kind).toBe('redDye');
    });

    it.each([
        ['red with darks', [redShirt, blackShirt]],
        ['wool with silk', [creamKnit, silkBlouse]],
        ['nothing', []],
    ])('accepts %s', (_name, selection) => {
        expect(listLoadWarnings(selection)).toEqual([]);
    });
});
