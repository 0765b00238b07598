import { parseCareLabel } from './careLabel';

describe('parseCareLabel', () => {
    it.each([
        [['100% COTTON'], 'cotton'],
        [['55%lin45%coton'], 'linen'],
        [['30% poliéster', '70% algodón'], 'cotton'],
        [['100%BAUMWOLLE'], 'cotton'],
        [['Baumwolle 35% Leinen 65%'], 'linen'],
        [['Cotton blend', '40% cotton 60% wool'], 'wool'],
        [['90% seta, 10% elastan'], 'silk'],
        [['1OO% C0TT0N'], 'cotton'],
        [['97,5 % laine 2,5 % élasthanne'], 'wool'],
        [['100%', 'cashmere'], 'cashmere'],
        [['100%WOOLDRYCLEANONLY'], 'wool'],
        [['Shell: 80% wool 20% nylon', 'Lining: 100% polyester'], 'wool'],
        [['Lining: 100% polyester', 'Shell: 80% wool 20% nylon'], 'wool'],
        [['Shell: 100% nylon', 'Filling: 90% down'], 'nylon'],
    ])('reads the main fibre of %j', (lines, expected) => {
        expect(parseCareLabel(lines)?.material).toBe(expected);
    });

    it.each([
        [
            ['Machine wash cold', 'Tumble dry low', 'Do not bleach'],
            ['wash30', 'tumbleDry', 'noBleach'],
        ],
        [
            ['Laver à la main', 'Séchage à plat', 'Ne pas repasser'],
            ['handWash', 'dryFlat', 'noIron'],
        ],
        [
            ['Lavar a máquina 40 °C', 'No usar secadora'],
            ['wash40', 'noTumbleDry'],
        ],
        [
            ['Waschen bei 60°', 'Nicht bügeln', 'Nicht bleichen'],
            ['wash60', 'noIron', 'noBleach'],
        ],
        [
            ['Solo lavaggio a secco', 'Ferro tiepido'],
            ['dryCleanOnly', 'ironLow'],
        ],
        [['DONOT', 'TUMBLEDRY'], ['noTumbleDry']],
        [['Hand wash cold'], ['handWash']],
        [['Cool iron', 'Do not iron on print'], ['ironLow']],
        [['Lavare a 30°', 'Non lavare a secco'], ['wash30']],
        [['Do not wash with other colours', 'Wash at 40°'], ['wash40']],
        [['Lavar a 30ºC'], ['wash30']],
        [['Machine wash cold', 'Do not dry clean', 'Only non-chlorine bleach'], ['wash30']],
        [['No lavar a máquina', 'Lavar a mano'], ['handWash']],
        [['Séchage en tambour interdit'], ['noTumbleDry']],
        [['Pas de séchage en tambour'], ['noTumbleDry']],
        [['Nicht für den Trockner geeignet'], ['noTumbleDry']],
        [['Nicht im Wäschetrockner trocknen'], ['noTumbleDry']],
        [['Nicht heiß bügeln'], ['ironLow']],
        [['Do not use a hot iron'], ['ironLow']],
        [['Heiß bügeln'], ['ironHot']],
    ])('reads the care of %j', (lines, expected) => {
        expect(parseCareLabel(lines)?.care).toEqual(expected);
    });

    it.each([[[]], [['Cotton Club', 'Berlin']], [['100% awesome']], [['Size 40 C']]])(
        'does not take %j for a care label',
        (lines) => {
            expect(parseCareLabel(lines)).toBeNull();
        },
    );
});
